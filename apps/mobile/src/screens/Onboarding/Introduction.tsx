import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/base/AppText';
import { FoodDisc } from '../../components/place/FoodDisc';
import { Orbit } from '../../components/voice/Orbit';
import { Waveform } from '../../components/voice/Waveform';
import { createCircleStyle, SPACING } from '../../theme';

const FOODS = ['tacos', 'coffee', 'pizza', 'ramen'];
const ORBIT_SIZE = 256;
const FOOD_SIZE = 56;

/** On a shorter screen, or with larger text, the orbit would push the permissions out of view. */
const MIN_SCREEN_HEIGHT_FOR_ORBIT = 740;

export function Introduction() {
  const { fontScale } = useWindowDimensions();
  const hasOrbit = useSafeAreaFrame().height / fontScale >= MIN_SCREEN_HEIGHT_FOR_ORBIT;
  return (
    <View style={styles.introduction}>
      {hasOrbit ? (
        <View style={createCircleStyle(ORBIT_SIZE)}>
          <Orbit size={ORBIT_SIZE} itemSize={FOOD_SIZE} startAngleDegrees={35}>
            {FOODS.map(food => (
              <FoodDisc key={food} food={food} size={FOOD_SIZE} />
            ))}
          </Orbit>
          <Waveform diameter={104} mode="idle" />
        </View>
      ) : (
        <Waveform diameter={88} mode="idle" />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="prompt" isCentered>
          Saybite
        </AppText>
        <AppText variant="callout" color="secondaryLabel" isCentered>
          Say what you’re craving.{'\n'}Get the three best places nearby.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { gap: SPACING.xs },
});
