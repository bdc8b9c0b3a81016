import { StyleSheet } from 'react-native';

export const TYPOGRAPHY = StyleSheet.create({
  prompt: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  name: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.3 },
  callout: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  calloutStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  footnote: { fontSize: 14, lineHeight: 18, fontWeight: '400', letterSpacing: -0.15 },
  footnoteStrong: { fontSize: 14, lineHeight: 18, fontWeight: '600', letterSpacing: -0.15 },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400', letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '600', letterSpacing: -0.1 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 44;

/** The limit for text in a bar or a column of a fixed size. */
export const COMPACT_FONT_SCALE = 1.3;

/** Text follows the system's size up to 200%. The largest variants stop earlier. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize);
}
