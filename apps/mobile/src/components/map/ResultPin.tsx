import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { AppText } from '../base/AppText';

const PIN_WIDTH = 56;
const PIN_HEIGHT = 68;
const PIN_HEAD_HEIGHT = 52;
const PIN_PATH = 'M28 64C16 50 5 40 5 26a23 23 0 0 1 46 0c0 14-11 24-23 38Z';
const UNSELECTED_SCALE = 0.76;

interface ResultPinProps {
  rank: number;
  isSelected: boolean;
}

export function ResultPin({ rank, isSelected }: ResultPinProps) {
  const { colors } = useTheme();
  const finalScale = isSelected ? 1 : UNSELECTED_SCALE;
  const scale = useSharedValue(finalScale);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ((1 - scale.get()) * PIN_HEIGHT) / 2 }, { scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(finalScale, { duration: 250, dampingRatio: 1 }));
  }, [finalScale, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Ellipse cx={PIN_WIDTH / 2} cy={65} rx={8} ry={3} fill={colors.pin} opacity={0.2} />
        <Path
          d={PIN_PATH}
          fill={isSelected ? colors.accentFill : colors.pin}
          stroke={colors.onFill}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.head}>
        <AppText variant="heading" color="onFill" allowFontScaling={false}>
          {rank}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  head: {
    position: 'absolute',
    width: PIN_WIDTH,
    height: PIN_HEAD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
