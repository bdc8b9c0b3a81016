import { StyleSheet, View, type TextProps } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useDeviceState, useIsOnline, useSessionState, useStores } from '../../hooks/useStores';
import { selectVoiceAvailability } from '../../stores/deviceStore';
import type { VoiceInputSession } from '../../stores/sessionTypes';
import { COMPACT_FONT_SCALE, SPACING, type ColorName } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { faKeyboard, faMagnifyingGlass, faVolumeXmark, faXmark } from '../base/icons';
import { Touchable } from '../base/Touchable';
import { useVoiceHint } from './useVoiceHint';
import { getWaveformMode, WaveformButton } from './WaveformButton';

const WAVEFORM_DIAMETER = 60;

export const VOICE_INPUT_CAPTIONS = { listening: 'Listening…', transcribing: 'One moment…' };

interface DockControlsProps {
  voiceInput: VoiceInputSession | null;
  onKeyboardPress: () => void;
}

/** The content of the dock while the user is not typing. */
export function DockControls({ voiceInput, onKeyboardPress }: DockControlsProps) {
  const isOnline = useIsOnline();
  const isVoiceAvailable = useDeviceState(selectVoiceAvailability) === 'available';

  if (!isVoiceAvailable) {
    return (
      <Touchable
        accessibilityLabel="Type a request"
        disabled={!isOnline}
        onPress={onKeyboardPress}
        style={styles.typingPrompt}
      >
        <Icon icon={faMagnifyingGlass} color="accent" size={20} />
        <DockText caption="Voice search is off" text="Type a new craving" />
      </Touchable>
    );
  }
  return (
    <>
      <DockStatus voiceInput={voiceInput} onKeyboardPress={onKeyboardPress} />
      <WaveformButton
        diameter={WAVEFORM_DIAMETER}
        mode={getWaveformMode(voiceInput !== null, isOnline)}
      />
    </>
  );
}

function DockStatus({ voiceInput, onKeyboardPress }: DockControlsProps) {
  const { cancelListening, stopSpeaking } = useStores().session;
  const hint = useVoiceHint();
  const isSpeaking = useSessionState(state => state.isSpeaking);
  const isOnline = useIsOnline();

  // The keys keep a touch that starts on one button from ending on its replacement.
  if (voiceInput) {
    return (
      <>
        <IconButton
          key="cancel"
          accessibilityLabel="Cancel listening"
          icon={faXmark}
          variant="muted"
          onPress={cancelListening}
        />
        <DockText
          caption={VOICE_INPUT_CAPTIONS[voiceInput.status]}
          captionColor="accent"
          text={voiceInput.partialTranscript || 'Go ahead'}
          ellipsizeMode="head"
        />
      </>
    );
  }
  if (isSpeaking) {
    return (
      <>
        <IconButton
          key="stop"
          accessibilityLabel="Stop speaking"
          icon={faVolumeXmark}
          variant="muted"
          color="accent"
          onPress={stopSpeaking}
        />
        <DockText caption="Speaking…" captionColor="accent" text="Tap to interrupt" />
      </>
    );
  }
  return (
    <>
      <IconButton
        key="keyboard"
        accessibilityLabel="Type a request"
        icon={faKeyboard}
        variant="muted"
        disabled={!isOnline}
        onPress={onKeyboardPress}
      />
      {isOnline ? (
        <DockText caption="Tap and say" text={hint} />
      ) : (
        <DockText caption="No connection" text="Search is paused" />
      )}
    </>
  );
}

interface DockTextProps extends Pick<TextProps, 'ellipsizeMode'> {
  caption: string;
  captionColor?: ColorName;
  text: string;
}

function DockText({
  caption,
  captionColor = 'secondaryLabel',
  text,
  ellipsizeMode,
}: DockTextProps) {
  const variant = useIsNarrowScreen() ? 'footnoteStrong' : 'calloutStrong';
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.text}>
      <AppText variant="caption" color={captionColor} {...lineProps}>
        {caption}
      </AppText>
      <AppText variant={variant} ellipsizeMode={ellipsizeMode} {...lineProps}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  typingPrompt: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
});
