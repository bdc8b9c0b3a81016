import type { Origin, RankedResult } from '../../search/types';
import type { MapMarker } from '../../services/mapTypes';
import { OriginDot } from './OriginDot';
import { ResultPin } from './ResultPin';

interface MarkerOptions {
  origin: Origin | null;
  results: RankedResult[];
  selectedResult: RankedResult | null;
  onSelect?: (result: RankedResult) => void;
}

/** Returns the markers in drawing order: the origin, then the last result to the first. */
export function createMarkers({
  origin,
  results,
  selectedResult,
  onSelect,
}: MarkerOptions): MapMarker[] {
  const pins = [...results].reverse().map(result => ({
    ...createResultMarker(result, result === selectedResult),
    onPress: onSelect && (() => onSelect(result)),
  }));
  return origin ? [createOriginMarker(origin), ...pins] : pins;
}

function createResultMarker({ rank, place }: RankedResult, isSelected: boolean): MapMarker {
  return {
    id: `${rank}:${place.placeId}`,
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
