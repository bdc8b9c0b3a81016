export { BRAND_COLORS, type ColorName } from './colors';
export * from './metrics';
export * from './themes';
export * from './typography';
