import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';

/** Returns the distance from the top of the screen to the bottom of the bar. */
export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * SPACING.sm;
}

interface TopBarProps {
  left?: ReactNode;
  center?: ReactNode;
  right?: ReactNode;
}

export function TopBar({ left, center, right }: TopBarProps) {
  const height = useTopBarHeight();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { height, paddingTop: insets.top }]}>
      <View style={styles.side}>{left}</View>
      <View style={styles.center}>{center}</View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  side: { width: MIN_TOUCH_SIZE },
  center: { pointerEvents: 'box-none', flex: 1, alignItems: 'center' },
});
