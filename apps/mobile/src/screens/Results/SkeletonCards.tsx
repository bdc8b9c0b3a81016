import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../../components/base/Card';
import { TILE_SIZE } from '../../components/place/PlaceTile';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';

/** The delays make the shimmer travel down the three cards. */
const SHIMMER_DELAYS_MS = [0, 180, 360];
const SHIMMER_DURATION_MS = 650;
const SHIMMER_MIN_OPACITY = 0.5;

export function SkeletonCards() {
  return SHIMMER_DELAYS_MS.map(delayMs => <SkeletonCard key={delayMs} delayMs={delayMs} />);
}

function SkeletonCard({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const shimmerStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(SHIMMER_MIN_OPACITY, { duration: SHIMMER_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);

  return (
    <Card aria-hidden>
      <Animated.View style={[styles.content, shimmerStyle]}>
        <View style={styles.overview}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.nameLine]} />
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
        <View style={styles.footer}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={[styles.line, styles.button]} />
        </View>
      </Animated.View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: SPACING.sm + 1, padding: SPACING.lg, paddingBottom: SPACING.md },
  overview: { flexDirection: 'row', gap: SPACING.md + 2 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.fill,
  },
  lines: { flex: 1, justifyContent: 'space-around' },
  line: { width: '84%', height: 14, borderRadius: RADIUS.round, backgroundColor: colors.fill },
  nameLine: { width: '62%', height: 18 },
  shortLine: { width: '50%' },
  button: { width: 82, height: MIN_TOUCH_SIZE },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
