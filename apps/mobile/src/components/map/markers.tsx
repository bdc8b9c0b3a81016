import type { Origin, RankedResult } from '../../search/types';
import type { MapMarker } from '../../services/mapTypes';
import { OriginDot } from './OriginDot';
import { ResultPin } from './ResultPin';

interface MarkerOptions {
  origin: Origin | null;
  results: RankedResult[];
  selectedResult: RankedResult | null;
  onResultPress?: (result: RankedResult) => void;
}

/** Returns the markers in drawing order: the origin, the worst to the best result, the selection. */
export function createMarkers({
  origin,
  results,
  selectedResult,
  onResultPress,
}: MarkerOptions): MapMarker[] {
  const otherResults = results.filter(result => result !== selectedResult).reverse();
  const pins = otherResults.concat(selectedResult ?? []).map(result => ({
    ...createResultMarker(result, result === selectedResult),
    onPress: onResultPress && (() => onResultPress(result)),
  }));
  return origin ? [createOriginMarker(origin), ...pins] : pins;
}

function createResultMarker({ rank, place }: RankedResult, isSelected: boolean): MapMarker {
  return {
    // A new id mounts a new marker. Android does not redraw a mounted one when its color changes.
    id: `${rank}:${place.placeId}:${isSelected}`,
    coordinates: { lat: place.lat, lng: place.lng },
    anchor: { x: 0.5, y: 1 },
    content: <ResultPin rank={rank} isSelected={isSelected} />,
    accessibilityLabel: `Pin ${rank}, ${place.name}`,
  };
}

function createOriginMarker({ lat, lng, name }: Origin): MapMarker {
  return {
    id: 'origin',
    coordinates: { lat, lng },
    anchor: { x: 0.5, y: 0.5 },
    content: <OriginDot />,
    accessibilityLabel: name ?? 'Your location',
  };
}
