import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Coordinates } from '../src/services/apiTypes';
import type { PermissionName, PermissionStatus } from '../src/services/types';

export const POSITION_BY_NAME = {
  'New York': { lat: 40.7295, lng: -73.9965 },
  'San Francisco': { lat: 37.7793, lng: -122.4192 },
  Chicago: { lat: 41.89, lng: -87.634 },
  'Marfa (sparse)': { lat: 30.3095, lng: -104.0206 },
  'Boston (no sample data)': { lat: 42.3571, lng: -71.0861 },
};

/** The simulated phone: what the stand-ins report to the app, and what the app did through them. */
export interface PreviewState {
  /** The transcriber takes one phrase each time that it starts. An empty phrase is silence. */
  queuedPhrases: string[];
  /** Null simulates a position that cannot be determined. */
  position: Coordinates | null;
  permissions: Record<PermissionName, PermissionStatus>;
  isOnline: boolean;
  isGoogleMapsInstalled: boolean;
  speechDurationMs: number;
  spokenTexts: string[];
  openedUrls: string[];
  sharedText: string | null;
}

const INITIAL_STATE: PreviewState = {
  queuedPhrases: [],
  position: POSITION_BY_NAME['New York'],
  permissions: {
    microphone: 'undetermined',
    speechRecognition: 'undetermined',
    location: 'undetermined',
  },
  isOnline: true,
  isGoogleMapsInstalled: true,
  speechDurationMs: 4000,
  spokenTexts: [],
  openedUrls: [],
  sharedText: null,
};

export const previewStore = createStore(
  persist(() => INITIAL_STATE, {
    name: 'saybite.preview',
    partialize: ({ queuedPhrases, position, permissions }) => ({
      queuedPhrases,
      position,
      permissions,
    }),
  }),
);
