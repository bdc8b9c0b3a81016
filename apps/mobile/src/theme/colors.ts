export const LIGHT_COLORS = {
  background: '#F5F5F7',
  card: '#FFFFFF',
  /** Dark surfaces need an outline, because a shadow is invisible on black. */
  outline: 'transparent',
  fill: '#E9E9EE',
  separator: '#E0E0E4',
  selectedSegment: '#FFFFFF',
  disabled: '#B9B9C2',
  /** Drawn over a blur. */
  frostTint: 'rgba(255, 255, 255, 0.78)',
  /** Drawn where the platform has no blur. */
  frostFill: 'rgba(255, 255, 255, 0.97)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  label: '#000000',
  secondaryLabel: '#62626A',
  inverseLabel: '#FFFFFF',
  accent: '#0066E0',
  accentFill: '#0066E0',
  accentTint: '#E5F0FF',
  /** Text and icons on `accentFill`, `errorFill` and the waveform gradient. */
  onFill: '#FFFFFF',
  success: '#17753A',
  successFill: '#34C759',
  successTint: '#E2F6E8',
  warning: '#8F5400',
  warningTint: '#FFF0D4',
  error: '#C8101E',
  errorFill: '#C8101E',
  errorTint: '#FFE7E6',
  star: '#FFB300',
  pin: '#1C1C1E',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#000000',
  card: '#1C1C1E',
  outline: 'rgba(255, 255, 255, 0.1)',
  fill: '#2C2C2E',
  separator: '#38383A',
  selectedSegment: '#56565B',
  disabled: '#48484C',
  frostTint: 'rgba(38, 38, 40, 0.82)',
  frostFill: 'rgba(36, 36, 38, 0.97)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  label: '#FFFFFF',
  secondaryLabel: '#ABABAB',
  inverseLabel: '#000000',
  accent: '#4DA3FF',
  accentFill: '#0A6FE8',
  accentTint: '#10294A',
  success: '#4ADE70',
  successTint: '#12301B',
  warning: '#FFC14D',
  warningTint: '#3A2A08',
  error: '#FF6B61',
  errorTint: '#3D1411',
};

/** The stops of the waveform gradient, the same in both themes. */
export const BRAND_COLORS = { sky: '#2A9BFF', blue: '#007AFF', indigo: '#5856D6' };

export const LIGHT_TILE_TINTS = ['#FFE7CF', '#FFD9DF', '#E2DFFC', '#CDF0D6', '#EFE0D2', '#D6EAFF'];
export const DARK_TILE_TINTS = ['#4D3925', '#4F2C33', '#37354F', '#25422E', '#45382D', '#243A52'];
