import { useEffect, useRef, type ComponentRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../mapTypes';
import { convertToLatLng } from './mapCamera';

const REDRAW_INTERVAL_MS = 40;
/** Covers the animation of a pin that is selected or deselected. */
const REDRAW_DURATION_MS = 800;

export function GoogleMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);

  // Android shows a bitmap of the content and refreshes it on layout, but not on a transform.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const interval = setInterval(() => markerRef.current?.redraw(), REDRAW_INTERVAL_MS);
    const timeout = setTimeout(() => clearInterval(interval), REDRAW_DURATION_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [marker.content]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={convertToLatLng(marker.coordinates)}
      anchor={marker.anchor}
      zIndex={zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      // The press would otherwise bubble to the map, as a background press.
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
