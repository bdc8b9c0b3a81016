import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/base/Touchable';
import { FoodDisc } from '../../components/place/FoodDisc';
import { Orbit } from '../../components/voice/Orbit';
import { useIsOnline, useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';

/** Clockwise from the top right of the orbit. */
const FOODS = ['tacos', 'pizza', 'salad', 'coffee', 'sushi', 'ramen'];

const BUTTON_TO_ORBIT_RATIO = 0.163;

export function FoodOrbit({ size }: { size: number }) {
  const buttonSize = Math.max(size * BUTTON_TO_ORBIT_RATIO, MIN_TOUCH_SIZE);
  return (
    <Orbit size={size} itemSize={buttonSize} startAngleDegrees={30}>
      {FOODS.map(food => (
        <FoodButton key={food} food={food} size={buttonSize} />
      ))}
    </Orbit>
  );
}

/** The same buttons in a line, for Home without its waveform. */
export function FoodRow() {
  return (
    <View style={styles.row}>
      {FOODS.map(food => (
        <FoodButton key={food} food={food} size={MIN_TOUCH_SIZE} />
      ))}
    </View>
  );
}

function FoodButton({ food, size }: { food: string; size: number }) {
  const { submitText } = useStores().session;
  const isOnline = useIsOnline();
  return (
    <Touchable
      accessibilityLabel={`Search for ${food}`}
      disabled={!isOnline}
      onPress={() => submitText(food)}
    >
      <FoodDisc food={food} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: SPACING.sm },
});
