import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import type { LocationProvider } from '../types';

const POSITION_OPTIONS: GeoOptions = {
  // Android's "balanced" rarely uses GPS, so it can fail on a road without Wi-Fi networks.
  accuracy: { ios: 'hundredMeters', android: 'high' },
  // Both default to infinity, which accepts any cached position and never ends a failing request.
  maximumAge: 15_000,
  timeout: 15_000,
  // Android's settings dialog would pause the app, which cancels listening.
  showLocationDialog: false,
  // Uses GPS alone when Google's Location Accuracy setting is off.
  forceRequestLocation: true,
};

export const locationProvider: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        POSITION_OPTIONS,
      );
    }),
};
