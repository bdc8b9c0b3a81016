import { BlurView } from '@react-native-community/blur';
import type { BlurViewProps } from '../types';

export function SystemBlurView({ colorScheme, style }: BlurViewProps) {
  const blurType = colorScheme === 'dark' ? 'thinMaterialDark' : 'thinMaterialLight';
  return <BlurView blurType={blurType} pointerEvents="none" style={style} />;
}
