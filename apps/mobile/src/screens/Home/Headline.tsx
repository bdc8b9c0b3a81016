import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { faChevronDown, faLocationArrow, faLocationDot } from '../../components/base/icons';
import { Touchable } from '../../components/base/Touchable';
import { VOICE_INPUT_CAPTIONS } from '../../components/voice/DockControls';
import { useSettings } from '../../hooks/useStores';
import type { VoiceInputSession } from '../../stores/sessionTypes';
import { getMaxFontScale, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../theme';

const TRANSCRIPT_LINE_COUNT = 2;

interface PromptProps {
  text: string;
  /** Omit it to hide the location button. */
  onOriginPress?: () => void;
}

export function Prompt({ text, onOriginPress }: PromptProps) {
  const locationName = useSettings(settings => settings.typedLocation?.name);
  const originLabel = `Near ${locationName ?? 'you'}`;
  return (
    <View style={[styles.headline, !onOriginPress && styles.promptWithoutOrigin]}>
      {onOriginPress && (
        <Touchable
          accessibilityLabel={originLabel}
          accessibilityHint="Changes where to search"
          onPress={onOriginPress}
          style={styles.caption}
        >
          <Icon icon={locationName ? faLocationDot : faLocationArrow} color="accent" size={15} />
          <AppText variant="bodyStrong" color="accent" numberOfLines={1} style={styles.originLabel}>
            {originLabel}
          </AppText>
          <Icon icon={faChevronDown} color="accent" size={12} />
        </Touchable>
      )}
      <AppText role="heading" variant="prompt" isCentered>
        {text}
      </AppText>
    </View>
  );
}

/** Shows the end of the transcript in the space of the prompt. The last word may still change. */
export function LiveTranscript({ voiceInput }: { voiceInput: VoiceInputSession }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('prompt'));
  const height = TRANSCRIPT_LINE_COUNT * TYPOGRAPHY.prompt.lineHeight * fontScale;
  const { partialTranscript, status } = voiceInput;
  const lastWordIndex = partialTranscript.lastIndexOf(' ') + 1;
  return (
    <View style={styles.headline}>
      <View style={styles.caption}>
        <AppText variant="bodyStrong" color="accent">
          {VOICE_INPUT_CAPTIONS[status]}
        </AppText>
      </View>
      <View style={[styles.transcriptWindow, { height }]}>
        <AppText variant="prompt" isCentered style={[styles.transcript, { minHeight: height }]}>
          {partialTranscript.slice(0, lastWordIndex)}
          <AppText variant="prompt" color="secondaryLabel">
            {partialTranscript
              ? partialTranscript.slice(lastWordIndex)
              : 'Say what\nyou’re craving'}
          </AppText>
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: SPACING.sm },
  promptWithoutOrigin: { paddingTop: SPACING.md },
  caption: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    marginTop: SPACING.xs,
  },
  originLabel: { flexShrink: 1 },
  transcriptWindow: { overflow: 'hidden' },
  transcript: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
