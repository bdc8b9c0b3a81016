import type { Coordinates } from '../../src/services/apiTypes';
import type { MapInsets } from '../../src/services/mapTypes';

/** Room for a pin above its coordinates, and for the origin's halo around them. */
const MARKER_MARGIN = { top: 80, side: 52, bottom: 36 };

/** About 300 m: the least that the map shows, for a single marker or close ones. */
const MIN_SPAN_DEGREES = 0.003;

export interface Size {
  width: number;
  height: number;
}

function measureRange(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

/** Returns an equirectangular projection that fits `positions` into `size`, clear of `insets`. */
export function createProjection(positions: Coordinates[], size: Size, insets: MapInsets) {
  const latitudes = measureRange(positions.map(position => position.lat));
  const longitudes = measureRange(positions.map(position => position.lng));
  const longitudeScale = Math.cos((latitudes.center * Math.PI) / 180);

  const left = insets.left + MARKER_MARGIN.side;
  const top = insets.top + MARKER_MARGIN.top;
  const width = size.width - left - insets.right - MARKER_MARGIN.side;
  const height = size.height - top - insets.bottom - MARKER_MARGIN.bottom;
  const pixelsPerDegree = Math.max(
    0,
    Math.min(width / (longitudes.span * longitudeScale), height / latitudes.span),
  );

  return ({ lat, lng }: Coordinates) => ({
    left: left + width / 2 + (lng - longitudes.center) * longitudeScale * pixelsPerDegree,
    top: top + height / 2 - (lat - latitudes.center) * pixelsPerDegree,
  });
}
