import { createCircleStyle, createStylesHook, MIN_TOUCH_SIZE, type ColorName } from '../../theme';
import { FrostedBackground } from './FrostedBackground';
import { Icon, type IconDefinition } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'frosted' | 'muted' | 'filled';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  frosted: 'label',
  muted: 'secondaryLabel',
  filled: 'onFill',
};

interface IconButtonProps
  extends Pick<TouchableProps, 'accessibilityLabel' | 'onPress' | 'disabled' | 'style'> {
  icon: IconDefinition;
  variant?: IconButtonVariant;
  color?: ColorName;
}

export function IconButton({
  icon,
  variant = 'frosted',
  color = ICON_COLORS[variant],
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, variant !== 'frosted' && styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'frosted' && <FrostedBackground />}
      <Icon icon={icon} color={color} size={20} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: createCircleStyle(MIN_TOUCH_SIZE),
  muted: { backgroundColor: colors.fill },
  filled: { backgroundColor: colors.accentFill },
}));
