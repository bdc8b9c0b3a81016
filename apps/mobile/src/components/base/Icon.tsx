import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

export type { IconDefinition };

/** Font Awesome draws some icons this far above and below their stated height. */
const VERTICAL_OVERFLOW = 32;

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon, size = 18, color = 'label' }: IconProps) {
  const { colors } = useTheme();
  const [width, height, , , pathData] = icon.icon;
  const viewBox = `0 ${-VERTICAL_OVERFLOW} ${width} ${height + 2 * VERTICAL_OVERFLOW}`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={String(pathData)} fill={colors[color]} />
      </Svg>
    </View>
  );
}
