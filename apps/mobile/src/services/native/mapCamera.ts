import type { LayoutRectangle } from 'react-native';
import type MapView from 'react-native-maps';
import type { Camera, LatLng } from 'react-native-maps';
import type { Coordinates } from '../apiTypes';
import type { MapInsets, MapMarker } from '../mapTypes';

const STREET_ZOOM = 15;

/** Room for a pin above its coordinates. Both platforms add it to the map's own padding. */
const MARKER_PADDING: MapInsets = { top: 72, right: 32, bottom: 28, left: 32 };

interface CameraFit {
  markers: MapMarker[];
  insets: MapInsets;
  layout: LayoutRectangle;
  isAnimated: boolean;
}

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function createStreetCamera(marker: MapMarker): Camera {
  return { center: convertToLatLng(marker.coordinates), zoom: STREET_ZOOM, heading: 0, pitch: 0 };
}

export function fitCamera(map: MapView, { markers, insets, layout, isAnimated }: CameraFit) {
  const topMarker = markers.at(-1);
  if (!topMarker) {
    return;
  }
  if (markers.length > 1 && hasUnpaddedArea(layout, insets)) {
    const coordinates = markers.map(marker => convertToLatLng(marker.coordinates));
    map.fitToCoordinates(coordinates, { edgePadding: MARKER_PADDING, animated: isAnimated });
  } else if (isAnimated) {
    map.animateCamera(createStreetCamera(topMarker));
  } else {
    map.setCamera(createStreetCamera(topMarker));
  }
}

/** On Android, fitting bounds throws when the padding covers the map, as it can with large text. */
function hasUnpaddedArea({ width, height }: LayoutRectangle, insets: MapInsets): boolean {
  return (
    width > insets.left + insets.right + MARKER_PADDING.left + MARKER_PADDING.right &&
    height > insets.top + insets.bottom + MARKER_PADDING.top + MARKER_PADDING.bottom
  );
}
