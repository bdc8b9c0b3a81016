import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/base/AppText';
import { Touchable } from '../../components/base/Touchable';
import { getTypeIllustration } from '../../components/place/foodIllustrations';
import { Orbit, OrbitItem } from '../../components/voice/Orbit';
import type { WaveformMode } from '../../components/voice/Waveform';
import { getWaveformMode, WaveformButton } from '../../components/voice/WaveformButton';
import { useDeviceState, useSessionState, useStores } from '../../hooks/useStores';
import { describeError } from '../../search/messages';
import { createCircleStyle, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { WaveformRings } from './WaveformRings';

/** Clockwise from the top right. */
const FOODS = ['tacos', 'pizza', 'salad', 'coffee', 'sushi', 'ramen'];

// The sizes at scale 1. A small screen scales all of them down.
const ORBIT_SIZE = 344;
const WAVEFORM_DIAMETER = 168;
const FOOD_BUTTON_SIZE = 56;
const MIN_SCALE = 0.7;

/** The height of the bars, the prompt, the hint and the recent searches. */
const SURROUNDING_HEIGHT = 430;

/** The large waveform, the food buttons around it, and a hint below. */
export function VoicePanel({ isListening }: { isListening: boolean }) {
  const { submitText } = useStores().session;
  const isOnline = useDeviceState(state => state.isOnline);
  const mode = getWaveformMode(isListening, isOnline);

  const frame = useSafeAreaFrame();
  const availableSize = Math.min(frame.width - 2 * SPACING.lg, frame.height - SURROUNDING_HEIGHT);
  const scale = clamp(availableSize / ORBIT_SIZE, MIN_SCALE, 1);
  const foodButtonSize = Math.max(FOOD_BUTTON_SIZE * scale, MIN_TOUCH_SIZE);

  return (
    <View style={styles.panel}>
      <View style={createCircleStyle(ORBIT_SIZE * scale)}>
        <WaveformRings diameter={WAVEFORM_DIAMETER * scale} mode={mode} />
        {mode === 'idle' && (
          <Orbit size={ORBIT_SIZE * scale} itemSize={foodButtonSize} startAngleDegrees={30}>
            {FOODS.map(food => (
              <Touchable
                key={food}
                accessibilityLabel={`Search for ${food}`}
                onPress={() => submitText(food)}
              >
                <OrbitItem illustration={getTypeIllustration([food])} size={foodButtonSize} />
              </Touchable>
            ))}
          </Orbit>
        )}
        <WaveformButton diameter={WAVEFORM_DIAMETER * scale} mode={mode} />
      </View>
      <Hint mode={mode} />
    </View>
  );
}

function Hint({ mode }: { mode: WaveformMode }) {
  const voiceErrorKind = useSessionState(({ session }) =>
    session.status === 'error' && session.request === null ? session.errorKind : null,
  );
  if (mode === 'disabled') {
    return null;
  }
  if (voiceErrorKind) {
    return (
      <AppText variant="calloutStrong" color="warning" isCentered>
        {describeError(voiceErrorKind).title}
      </AppText>
    );
  }
  return (
    <AppText variant="callout" color="secondaryLabel" isCentered>
      {mode === 'listening' ? (
        'Pause or tap when you’re done'
      ) : (
        <>
          Tap and say <AppText variant="calloutStrong">“pizza with a patio”</AppText>
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
