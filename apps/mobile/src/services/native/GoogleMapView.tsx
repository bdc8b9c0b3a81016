import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../mapTypes';
import { GoogleMarker } from './GoogleMarker';
import { createStreetCamera, fitCamera } from './mapCamera';
import { MAP_STYLES } from './mapStyles';

/** Keeps the surrounding streets visible when the fitted markers are only meters apart. */
const MAX_ZOOM = 18;

export function GoogleMapView({
  ref,
  markers,
  insets,
  colorScheme,
  isInteractive,
  onBackgroundPress,
  onTilesLoaded,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [initialCamera] = useState(() => markers[0] && createStreetCamera(markers[0]));
  const [isReady, setIsReady] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle>();

  function fitMarkers() {
    if (mapRef.current && isReady && layout) {
      const isAnimated = hasFittedRef.current && !isMotionReduced;
      fitCamera(mapRef.current, { markers, insets, layout, isAnimated });
      hasFittedRef.current = true;
    }
  }

  useImperativeHandle(ref, () => ({ fitMarkers }));

  // Comparing by value keeps the user's pan and zoom when the parent merely renders again.
  const fitKey = JSON.stringify([markers.map(marker => marker.coordinates), insets, layout]);
  const handleFitChange = useEffectEvent(fitMarkers);
  useEffect(() => handleFitChange(), [fitKey, isReady]);

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        initialCamera={initialCamera}
        maxZoomLevel={MAX_ZOOM}
        mapPadding={insets}
        // Android reads `userInterfaceStyle` only once, so the theme comes from `customMapStyle`.
        userInterfaceStyle="light"
        customMapStyle={MAP_STYLES[colorScheme]}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onLayout={event => setLayout(event.nativeEvent.layout)}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => onTilesLoaded?.()}
        onPress={() => onBackgroundPress?.()}
      >
        {markers.map((marker, index) => (
          // Changing `zIndex` can hide a marker on iOS, so a new index mounts a new marker.
          <GoogleMarker key={`${index}:${marker.id}`} marker={marker} zIndex={index} />
        ))}
      </MapView>
    </View>
  );
}
