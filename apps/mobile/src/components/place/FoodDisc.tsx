import { View } from 'react-native';
import { createCircleStyle, createStylesHook } from '../../theme';
import { Illustration } from '../base/Illustration';
import { getTypeIllustration } from './foodIllustrations';

const ILLUSTRATION_RATIO = 0.6;

interface FoodDiscProps {
  food: string;
  size: number;
}

export function FoodDisc({ food, size }: FoodDiscProps) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, createCircleStyle(size)]}>
      <Illustration source={getTypeIllustration([food])} size={size * ILLUSTRATION_RATIO} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  disc: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
