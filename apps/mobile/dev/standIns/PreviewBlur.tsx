import { View } from 'react-native';
import type { BlurViewProps } from '../../src/services/types';

export function PreviewBlur({ colorScheme, style }: BlurViewProps) {
  return (
    <View style={style}>
      <div className={`blur blur-${colorScheme}`} />
    </View>
  );
}
