import type { ReactElement, Ref } from 'react';
import type { Coordinates } from './apiTypes';

export interface MapMarker {
  /** Combines the rank and the place id, so that a new result mounts a new native marker. */
  id: string;
  coordinates: Coordinates;
  /** The point of `content` that sits on `coordinates`, as fractions of its size. */
  anchor: { x: number; y: number };
  /** A view whose size never changes. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

/** Distances in points from the edges of the map. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  /** Moves the camera back to show every marker. */
  fitMarkers(): void;
}

/**
 * A map that fills its parent. It fits its markers when it is ready, and again when their
 * coordinates or `insets` change. A single marker shows at street level.
 */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** In drawing order. The user dot is a marker too. */
  markers: MapMarker[];
  /** The area that bars and sheets cover. Markers and the provider's logo stay clear of it. */
  insets: MapInsets;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  onBackgroundPress?: () => void;
  onTilesLoaded?: () => void;
}
