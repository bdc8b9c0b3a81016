import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.7;
const PRESSED_SCALE = 0.97;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps
  extends Omit<PressableProps, 'children' | 'style' | 'onPressIn' | 'onPressOut'> {
  accessibilityLabel: string;
  onPress: () => void;
  /** For a control that draws its own disabled state. */
  disabledOpacity?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires an accessible name, and reacts to a press. */
export function Touchable({
  accessibilityLabel,
  disabled,
  disabledOpacity = DISABLED_OPACITY,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restOpacity = disabled ? disabledOpacity : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restOpacity * interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 70 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 180 }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
