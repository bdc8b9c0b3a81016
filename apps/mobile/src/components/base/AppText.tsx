import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

const DISPLAY_VARIANTS: TextVariant[] = ['prompt', 'title'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'label',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const maxFontScale = DISPLAY_VARIANTS.includes(variant) ? COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
