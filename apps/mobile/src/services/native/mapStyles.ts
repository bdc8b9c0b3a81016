import type { MapStyleElement } from 'react-native-maps';
import type { MapViewProps } from '../mapTypes';

/** Google's own restaurant icons would compete with the numbered pins. */
const HIDDEN_BUSINESSES: MapStyleElement = {
  featureType: 'poi.business',
  stylers: [{ visibility: 'off' }],
};

export const MAP_STYLES: Record<MapViewProps['colorScheme'], MapStyleElement[]> = {
  light: [HIDDEN_BUSINESSES],
  dark: [
    { elementType: 'geometry', stylers: [{ color: '#1C1C1E' }] },
    { elementType: 'labels.icon', stylers: [{ saturation: -100 }, { lightness: -40 }] },
    { elementType: 'labels.text.fill', stylers: [{ color: '#ABABAB' }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: '#1C1C1E' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#12301B' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#38383A' }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#545458' }] },
    { featureType: 'transit', elementType: 'geometry', stylers: [{ color: '#2C2C2E' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#10294A' }] },
    HIDDEN_BUSINESSES,
  ],
};
