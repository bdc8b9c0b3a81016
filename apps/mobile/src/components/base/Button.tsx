import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: 'onFill', background: 'accentFill' },
  tinted: { foreground: 'accent', background: 'accentTint' },
  plain: { foreground: 'accent' },
  destructive: { foreground: 'onFill', background: 'errorFill' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The default is `label`. */
  accessibilityLabel?: string;
  icon?: IconDefinition;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  size = 'large',
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const backgroundStyle = background && { backgroundColor: colors[background] };
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, styles[size], backgroundStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={foreground} size={17} />}
      <AppText variant="button" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
  },
  large: { minHeight: 54, paddingVertical: SPACING.sm },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
