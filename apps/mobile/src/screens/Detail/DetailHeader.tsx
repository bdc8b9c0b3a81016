import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createMarkers } from '../../components/map/markers';
import { PlaceTile, TILE_SIZE, usePlaceTint } from '../../components/place/PlaceTile';
import { useOrigin } from '../../hooks/useOrigin';
import { useServices } from '../../hooks/useServices';
import type { RankedResult } from '../../search/types';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';

// The heights below the status bar.
const MAP_HEIGHT = 176;
const TINT_HEIGHT = 112;

const TILE_FRAME_SIZE = TILE_SIZE + 2 * SPACING.xs;

/** A map of the place and the origin, or the place's tint without a map, behind its tile. */
export function DetailHeader({ result }: { result: RankedResult }) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { MapView } = useServices();
  const { top } = useSafeAreaInsets();
  const origin = useOrigin();
  const backgroundColor = usePlaceTint(result.place.placeId);
  const height = top + (MapView ? MAP_HEIGHT : TINT_HEIGHT);

  return (
    <View aria-hidden style={styles.header}>
      <View style={[styles.banner, { height, backgroundColor }]}>
        {MapView && (
          <MapView
            markers={createMarkers({ origin, results: [result], selectedResult: result })}
            // The left inset keeps Google's logo visible beside the tile.
            insets={{ top, right: MIN_TOUCH_SIZE, bottom: 0, left: SPACING.lg + TILE_FRAME_SIZE }}
            colorScheme={colorScheme}
            isInteractive={false}
          />
        )}
      </View>
      <View style={styles.tileFrame}>
        <PlaceTile place={result.place} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { marginBottom: -SPACING.sm },
  banner: { marginHorizontal: -SPACING.lg },
  tileFrame: {
    alignSelf: 'flex-start',
    marginTop: -TILE_FRAME_SIZE / 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.tile + SPACING.xs,
    backgroundColor: colors.background,
  },
}));
