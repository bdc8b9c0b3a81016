import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useInputLevel } from '../../hooks/useInputLevel';
import { createStylesHook, RADIUS } from '../../theme';

// Every ratio is a fraction of the waveform's diameter.
const IDLE_HEIGHT_RATIOS = [0.14, 0.28, 0.44, 0.31, 0.16];
const IDLE_WIDTH_RATIO = 0.064;
const PEAK_HEIGHT_RATIOS = [0.18, 0.38, 0.64, 0.42, 0.6, 0.42, 0.2];
const LEVEL_WIDTH_RATIO = 0.048;
const GAP_TO_WIDTH_RATIO = 0.8;

/** The fraction of its peak height that a bar keeps in silence. */
const SILENT_HEIGHT_FRACTION = 0.35;

interface StaticBarsProps {
  diameter: number;
  /** Draws the bars as dots. */
  isFlat: boolean;
}

export function StaticBars({ diameter, isFlat }: StaticBarsProps) {
  const styles = useStyles();
  const width = diameter * IDLE_WIDTH_RATIO;
  return (
    <View style={[styles.bars, { gap: width * GAP_TO_WIDTH_RATIO }]}>
      {IDLE_HEIGHT_RATIOS.map(ratio => (
        <View
          key={ratio}
          style={[styles.bar, { width, height: isFlat ? width : diameter * ratio }]}
        />
      ))}
    </View>
  );
}

/** Bars that follow the input level. */
export function LevelBars({ diameter }: { diameter: number }) {
  const styles = useStyles();
  const level = useInputLevel();
  const width = diameter * LEVEL_WIDTH_RATIO;
  return (
    <View style={[styles.bars, { gap: width * GAP_TO_WIDTH_RATIO }]}>
      {PEAK_HEIGHT_RATIOS.map((ratio, index) => (
        <LevelBar
          key={index}
          index={index}
          level={level}
          width={width}
          peakHeight={diameter * ratio}
        />
      ))}
    </View>
  );
}

interface LevelBarProps {
  index: number;
  level: SharedValue<number>;
  width: number;
  peakHeight: number;
}

function LevelBar({ index, level, width, peakHeight }: LevelBarProps) {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => {
    // The recognizer reports one level. A phase per bar keeps them from moving in unison.
    const gain = 0.8 + 0.2 * Math.sin(10 * level.get() + 2 * index);
    const fraction = interpolate(level.get() * gain, [0, 1], [SILENT_HEIGHT_FRACTION, 1]);
    return { height: peakHeight * fraction };
  });
  return <Animated.View testID="level-bar" style={[styles.bar, { width }, heightStyle]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: RADIUS.round, backgroundColor: colors.onFill },
}));
