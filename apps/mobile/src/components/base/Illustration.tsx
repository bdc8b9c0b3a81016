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
  // Two copies of an illustration must not share the ids of their gradients.
  const idPrefix = useId();
  const body = source.body.replace(/ id="|url\(#|href="#/g, `$&${idPrefix}`);
  return (
    <View aria-hidden>
      <SvgXml xml={`<svg viewBox="0 0 128 128">${body}</svg>`} width={size} height={size} />
    </View>
  );
});
