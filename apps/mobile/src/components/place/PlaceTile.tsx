import { StyleSheet, View } from 'react-native';
import type { Place } from '../../services/apiTypes';
import { RADIUS, useTheme } from '../../theme';
import { Illustration } from '../base/Illustration';
import { getTypeIllustration } from './foodIllustrations';

export const TILE_SIZE = 72;
const ILLUSTRATION_RATIO = 2 / 3;

/** Returns a background color that stays the same for `placeId`. */
export function usePlaceTint(placeId: string): string | undefined {
  const { tileTints } = useTheme();
  const checksum = [...placeId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tileTints[checksum % tileTints.length];
}

export function PlaceTile({ place, size = TILE_SIZE }: { place: Place; size?: number }) {
  const backgroundColor = usePlaceTint(place.placeId);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Illustration source={getTypeIllustration(place.types)} size={size * ILLUSTRATION_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
