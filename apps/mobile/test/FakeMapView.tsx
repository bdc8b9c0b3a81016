import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../src/services/mapTypes';

/** Renders each marker as a button. */
export function FakeMapView({ markers }: MapViewProps) {
  return (
    <View>
      {markers.map(({ id, accessibilityLabel, onPress, content }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
