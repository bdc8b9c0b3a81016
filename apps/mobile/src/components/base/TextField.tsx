import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStylesHook,
  getMaxFontScale,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';
import { Icon, type IconDefinition } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  accessibilityLabel: string;
  icon?: IconDefinition;
  /** `bare` has no surface of its own, for a field inside a bar. */
  variant?: 'outlined' | 'bare';
  /** The accessory at the end of the field. */
  children?: ReactNode;
}

export function TextField({
  accessibilityLabel,
  icon,
  variant = 'outlined',
  children,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, styles[variant], isFocused && styles.focused]}>
      {icon && <Icon icon={icon} color={isFocused ? 'accent' : 'secondaryLabel'} />}
      <TextInput
        aria-label={accessibilityLabel}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={getMaxFontScale('button')}
        placeholderTextColor={colors.secondaryLabel}
        cursorColor={colors.accent}
        enablesReturnKeyAutomatically
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  bare: { flex: 1, paddingRight: SPACING.sm },
  outlined: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  // A `lineHeight` would push the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontSize: TYPOGRAPHY.button.fontSize,
    color: colors.label,
  },
}));
