import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme';

interface GlowBackgroundProps {
  /** The center of the blue glow, as a fraction of the screen's height. */
  centerYRatio: number;
}

/** A blue glow behind the waveform, and an indigo one in the top corner. */
export function GlowBackground({ centerYRatio }: GlowBackgroundProps) {
  const { width, height } = useSafeAreaFrame();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Glow color={BRAND_COLORS.indigo} x={width} y={height * 0.08} radius={width * 0.75} />
      <Glow
        color={BRAND_COLORS.blue}
        x={width / 2}
        y={height * centerYRatio}
        radius={width * 0.85}
      />
    </Svg>
  );
}

interface GlowProps {
  color: string;
  x: number;
  y: number;
  radius: number;
}

function Glow({ color, x, y, radius }: GlowProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={color} stopOpacity={0.2} />
          <Stop offset="0.6" stopColor={color} stopOpacity={0.07} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
