import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { WaveformMode } from '../../components/voice/Waveform';
import { useInputLevel } from '../../hooks/useInputLevel';
import { BRAND_COLORS, createCircleStyle, createStylesHook } from '../../theme';

const PULSE_DURATION_MS = 1800;

// Each range is the scale of a ring, relative to the waveform, at progress 0 and 1.
const PULSE_SCALE_RANGE = [1.18, 1.3];
const LEVEL_SCALE_RANGES = [
  [1.22, 1.4],
  [1.44, 1.72],
  [1.66, 2.04],
];
const DISABLED_SCALE = 1.26;

interface WaveformRingsProps {
  diameter: number;
  mode: WaveformMode;
}

/** The rings behind the waveform: a slow pulse when idle, and the input level when listening. */
export function WaveformRings({ diameter, mode }: WaveformRingsProps) {
  const styles = useStyles();
  switch (mode) {
    case 'idle':
      return <PulseRing diameter={diameter} />;
    case 'listening':
      return <LevelRings diameter={diameter} />;
    case 'disabled':
      return <View style={[styles.disabledRing, createCircleStyle(diameter * DISABLED_SCALE)]} />;
  }
}

function PulseRing({ diameter }: { diameter: number }) {
  const progress = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
      return () => progress.set(0);
    }, [progress]),
  );
  return <Ring diameter={diameter} progress={progress} scaleRange={PULSE_SCALE_RANGE} />;
}

function LevelRings({ diameter }: { diameter: number }) {
  const level = useInputLevel();
  return LEVEL_SCALE_RANGES.map((scaleRange, index) => (
    <Ring key={index} diameter={diameter} progress={level} scaleRange={scaleRange} />
  ));
}

interface RingProps {
  diameter: number;
  progress: SharedValue<number>;
  scaleRange: number[];
}

function Ring({ diameter, progress, scaleRange }: RingProps) {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], scaleRange) }],
  }));
  return <Animated.View style={[styles.ring, createCircleStyle(diameter), scaleStyle]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: {
    pointerEvents: 'none',
    position: 'absolute',
    opacity: 0.14,
    backgroundColor: BRAND_COLORS.blue,
  },
  disabledRing: { position: 'absolute', backgroundColor: colors.fill },
}));
