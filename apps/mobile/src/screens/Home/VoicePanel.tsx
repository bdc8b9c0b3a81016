import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/base/AppText';
import { TextButton } from '../../components/base/TextButton';
import type { WaveformMode } from '../../components/voice/Waveform';
import { getWaveformMode, WaveformButton } from '../../components/voice/WaveformButton';
import { useIsOnline, useSessionState, useStores } from '../../hooks/useStores';
import { describeError } from '../../search/messages';
import { createCircleStyle, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { FoodOrbit } from './FoodButtons';
import { WaveformRings } from './WaveformRings';

const MIN_ORBIT_SIZE = 240;
const MAX_ORBIT_SIZE = 344;
const MAX_WAVEFORM_DIAMETER = 168;

/** The height of the bars, the prompt, the hint and the recent searches. */
const SURROUNDING_HEIGHT = 490;

/** The large waveform, the food buttons around it, and a hint below. */
export function VoicePanel({ isListening }: { isListening: boolean }) {
  const isOnline = useIsOnline();
  const mode = getWaveformMode(isListening, isOnline);

  const frame = useSafeAreaFrame();
  const availableSize = Math.min(frame.width - 2 * SPACING.lg, frame.height - SURROUNDING_HEIGHT);
  const orbitSize = clamp(availableSize, MIN_ORBIT_SIZE, MAX_ORBIT_SIZE);
  const diameter = Math.round((MAX_WAVEFORM_DIAMETER * orbitSize) / MAX_ORBIT_SIZE);

  return (
    <View style={styles.panel}>
      <View style={createCircleStyle(orbitSize)}>
        <WaveformRings diameter={diameter} mode={mode} />
        <WaveformButton diameter={diameter} mode={mode} />
        {mode === 'idle' && <FoodOrbit size={orbitSize} />}
      </View>
      <View style={styles.hint}>
        <Hint mode={mode} />
      </View>
    </View>
  );
}

function Hint({ mode }: { mode: WaveformMode }) {
  const { retrySearch } = useStores().session;
  const voiceErrorKind = useSessionState(({ session }) =>
    session.status === 'error' && session.request === null ? session.errorKind : null,
  );
  if (mode === 'disabled') {
    return null;
  }
  if (voiceErrorKind) {
    return (
      <>
        <AppText variant="calloutStrong" color="warning" isCentered>
          {describeError(voiceErrorKind).title}
        </AppText>
        {/* The title of `no_speech` already says to try again. */}
        {voiceErrorKind !== 'no_speech' && <TextButton label="Retry" onPress={retrySearch} />}
      </>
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
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', marginTop: -SPACING.md },
  hint: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
