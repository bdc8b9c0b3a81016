import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, RADIUS, useTheme } from '../../theme';

/** Fills its parent with frosted glass. Render it as the first child. */
export function FrostedBackground({ borderRadius = RADIUS.round }: { borderRadius?: number }) {
  const { BlurView } = useServices();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.shadow, { borderRadius }]}>
      <View style={[styles.clip, { borderRadius }]}>
        {BlurView && <BlurView colorScheme={colorScheme} style={StyleSheet.absoluteFill} />}
        <View style={[styles.surface, BlurView ? styles.tint : styles.fill, { borderRadius }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  shadow: { boxShadow: shadows.floating },
  clip: { flex: 1, overflow: 'hidden' },
  surface: { flex: 1, borderWidth: 1, borderColor: colors.outline },
  tint: { backgroundColor: colors.frostTint },
  fill: { backgroundColor: colors.frostFill },
}));
