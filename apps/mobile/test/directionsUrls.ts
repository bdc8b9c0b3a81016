import { Platform } from 'react-native';
import { FIXED_PLACES } from '../dev/fixedPlaces';

/** Returns `LAT,LNG` of the fixed place called `placeName`. */
function getDestination(placeName: string): string {
  const place = FIXED_PLACES.find(({ name }) => name === placeName);
  if (!place) {
    throw new Error(`No fixed place has the name ${placeName}`);
  }
  return `${place.lat},${place.lng}`;
}

/** Returns the URL that the platform's default maps app is expected to receive. */
export function getDefaultDirectionsUrl(placeName: string): string {
  const prefix = Platform.OS === 'android' ? 'google.navigation:q=' : 'maps://?daddr=';
  return prefix + getDestination(placeName);
}
