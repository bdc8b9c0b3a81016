import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { BRAND_COLORS, createCircleStyle, createStylesHook } from '../../theme';
import { LevelBars, StaticBars } from './WaveformBars';

export type WaveformMode = 'idle' | 'listening' | 'disabled';

interface WaveformProps {
  diameter: number;
  mode: WaveformMode;
}

/** The app's mark: white bars on a gradient circle. */
export function Waveform({ diameter, mode }: WaveformProps) {
  const styles = useStyles();
  const isDisabled = mode === 'disabled';
  return (
    <View style={[createCircleStyle(diameter), isDisabled ? styles.disabled : styles.enabled]}>
      {!isDisabled && <GradientCircle diameter={diameter} />}
      {mode === 'listening' ? (
        <LevelBars diameter={diameter} />
      ) : (
        <StaticBars diameter={diameter} isFlat={isDisabled} />
      )}
    </View>
  );
}

function GradientCircle({ diameter }: { diameter: number }) {
  const gradientId = useId();
  return (
    <Svg width={diameter} height={diameter} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0.1" y1="0" x2="0.9" y2="1">
          <Stop offset="0" stopColor={BRAND_COLORS.sky} />
          <Stop offset="0.35" stopColor={BRAND_COLORS.blue} />
          <Stop offset="1" stopColor={BRAND_COLORS.indigo} />
        </LinearGradient>
      </Defs>
      <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  enabled: { backgroundColor: BRAND_COLORS.blue, boxShadow: shadows.glow },
  disabled: { backgroundColor: colors.disabled },
}));
