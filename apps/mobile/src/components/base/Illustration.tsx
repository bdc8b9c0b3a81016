import { memo, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** A Noto illustration: SVG elements in a 128 by 128 view box. */
export interface IllustrationSource {
  body: string;
}

interface IllustrationProps {
  source: IllustrationSource;
  size: number;
}

export const Illustration = memo(function IllustrationView({ source, size }: IllustrationProps) {
  const idPrefix = useId();
  const body = source.body
    // Two copies of an illustration must not share the ids of their gradients.
    .replace(/ id="|url\(#/g, `$&${idPrefix}`)
    // react-native-svg reads a gradient offset without a leading zero as 0.
    .replaceAll('offset=".', 'offset="0.');
  return (
    <View aria-hidden>
      <SvgXml xml={`<svg viewBox="0 0 128 128">${body}</svg>`} width={size} height={size} />
    </View>
  );
});
