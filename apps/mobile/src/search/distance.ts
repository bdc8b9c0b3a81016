import type { Coordinates } from '../services/apiTypes';

const EARTH_RADIUS_M = 6_371_008.8;

/** Returns the haversine distance in meters. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the nearest of eight compass points, for positions up to some tens of km apart. */
export function getCompassDirection(from: Coordinates, to: Coordinates): string {
  const northward = toRadians(to.lat - from.lat);
  const eastward = Math.sin(toRadians(to.lng - from.lng)) * Math.cos(toRadians(from.lat));
  const threshold = Math.hypot(northward, eastward) * Math.sin(toRadians(22.5));
  const nameAxis = (offset: number, positiveName: string, negativeName: string) => {
    const name = offset >= 0 ? positiveName : negativeName;
    return Math.abs(offset) >= threshold ? name : '';
  };
  return nameAxis(northward, 'north', 'south') + nameAxis(eastward, 'east', 'west');
}

/** Returns `lat` and `lng` alone, so that no other field reaches a request or the storage. */
export function pickCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
