export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };

export const RADIUS = { small: 10, notice: 14, tile: 18, card: 20, sheet: 28, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export function createCircleStyle(diameter: number) {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}
