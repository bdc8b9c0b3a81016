import { View } from 'react-native';
import { BRAND_COLORS, createCircleStyle, createStylesHook } from '../../theme';

const HALO_SIZE = 48;
const DOT_SIZE = 20;

/** Marks the point that distances are measured from. */
export function OriginDot() {
  const styles = useStyles();
  return (
    <View style={createCircleStyle(HALO_SIZE)}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  halo: {
    ...createCircleStyle(HALO_SIZE),
    position: 'absolute',
    opacity: 0.2,
    backgroundColor: BRAND_COLORS.blue,
  },
  dot: {
    ...createCircleStyle(DOT_SIZE),
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: BRAND_COLORS.blue,
  },
}));
