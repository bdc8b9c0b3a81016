import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BRAND_COLORS, createCircleStyle } from '../../theme';

const ENTRANCE_STAGGER_MS = 40;

interface OrbitProps {
  /** The side of the square that holds the ring and its items. */
  size: number;
  itemSize: number;
  /** The position of the first item, clockwise from the top. */
  startAngleDegrees: number;
  children: ReactNode;
}

/** Spaces its children evenly on a ring, which it centers over its parent. */
export function Orbit({ size, itemSize, startAngleDegrees, children }: OrbitProps) {
  const radius = (size - itemSize) / 2;
  const stepDegrees = 360 / Children.count(children);

  function getItemPosition(index: number) {
    const angleRadians = ((startAngleDegrees + index * stepDegrees) * Math.PI) / 180;
    return {
      left: radius * (1 + Math.sin(angleRadians)),
      top: radius * (1 - Math.cos(angleRadians)),
    };
  }

  return (
    <View style={[styles.orbit, createCircleStyle(size)]}>
      <View style={[styles.ring, createCircleStyle(2 * radius)]} />
      {Children.map(children, (item, index) => (
        <Animated.View
          entering={ZoomIn.delay(index * ENTRANCE_STAGGER_MS)}
          style={[styles.item, getItemPosition(index)]}
        >
          {item}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  orbit: { pointerEvents: 'box-none', position: 'absolute' },
  ring: { pointerEvents: 'none', borderWidth: 1, borderColor: BRAND_COLORS.blue, opacity: 0.2 },
  item: { position: 'absolute' },
});
