.map,
.map-layer {
  position: absolute;
  inset: 0;
}

.map {
  overflow: clip;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map:not(:active) .map-layer {
  transition: translate 0.3s;
}

.map-backdrop {
  overflow: visible;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  transition: top 0.3s, left 0.3s;
}

.map-marker:disabled {
  pointer-events: none;
}
