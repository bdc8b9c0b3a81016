import { type PointerEvent, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MapViewProps } from '../../src/services/mapTypes';
import { previewStore } from '../previewStore';
import './map.css';
import { createProjection, type Size } from './projection';
import { StreetBackdrop } from './StreetBackdrop';

const NO_OFFSET = { x: 0, y: 0 };

/** Draws markers at their true relative positions over invented streets. It loads no tiles. */
export function PreviewMap({
  ref,
  markers,
  insets,
  colorScheme,
  isInteractive,
  onBackgroundPress,
  onTilesLoaded,
}: MapViewProps) {
  const [size, setSize] = useState<Size>();
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const hasDragged = useRef(false);
  const hasTiles = useStore(previewStore, state => state.isOnline);

  const positions = markers.map(marker => marker.coordinates);
  const projectPosition = size && createProjection(positions, size, insets);
  const fitKey = JSON.stringify([positions, insets]);

  useImperativeHandle(ref, () => ({ fitMarkers: () => setDragOffset(NO_OFFSET) }));
  useEffect(() => setDragOffset(NO_OFFSET), [fitKey]);
  useEffect(() => {
    if (hasTiles) {
      onTilesLoaded?.();
    }
  }, [hasTiles, onTilesLoaded]);

  function dragMap({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons !== 0) {
      hasDragged.current = true;
      setDragOffset(({ x, y }) => ({ x: x + movementX, y: y + movementY }));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => setSize(event.nativeEvent.layout)}>
      <div className="map" inert={!isInteractive}>
        <div className="map-layer" style={{ translate: `${dragOffset.x}px ${dragOffset.y}px` }}>
          <div
            className="map-layer"
            onPointerDown={() => (hasDragged.current = false)}
            onPointerMove={dragMap}
            onClick={() => !hasDragged.current && onBackgroundPress?.()}
          >
            {hasTiles && <StreetBackdrop colorScheme={colorScheme} />}
          </div>
          {projectPosition &&
            markers.map(({ id, coordinates, anchor, content, accessibilityLabel, onPress }) => (
              <button
                key={id}
                className="map-marker"
                aria-label={accessibilityLabel}
                disabled={!onPress}
                onClick={onPress}
                style={{
                  ...projectPosition(coordinates),
                  translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
                }}
              >
                {content}
              </button>
            ))}
        </div>
      </div>
    </View>
  );
}
