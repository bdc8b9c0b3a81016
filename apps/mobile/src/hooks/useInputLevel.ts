import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from './useServices';

const SMOOTHING_DURATION_MS = 120;
const REDUCED_MOTION_LEVEL = 0.7;

/** Returns the microphone's level, from 0 to 1. An update re-renders no component. */
export function useInputLevel(): SharedValue<number> {
  const { transcriber } = useServices();
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(isMotionReduced ? REDUCED_MOTION_LEVEL : 0);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    return transcriber.onLevel(value =>
      level.set(withTiming(value, { duration: SMOOTHING_DURATION_MS })),
    );
  }, [isMotionReduced, level, transcriber]);

  return level;
}
