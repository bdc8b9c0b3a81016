import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/base/IconButton';
import { faKeyboard, faMagnifyingGlass, faXmark } from '../../components/base/icons';
import { Notice } from '../../components/base/Notice';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { TopBar } from '../../components/base/TopBar';
import { OfflineBanner } from '../../components/search/OfflineBanner';
import { PermissionNotice } from '../../components/search/PermissionNotice';
import { RequestField } from '../../components/search/RequestField';
import { SearchTopBar } from '../../components/search/SearchTopBar';
import { GlowBackground } from '../../components/voice/GlowBackground';
import { useBackButton } from '../../hooks/useBackButton';
import { useDeviceState, useSettings, useStores } from '../../hooks/useStores';
import { useVoiceInput } from '../../hooks/useVoiceInput';
import { selectVoiceAvailability } from '../../stores/deviceStore';
import { SPACING } from '../../theme';
import { LiveTranscript, Prompt } from './Headline';
import { OriginPicker } from './OriginPicker';
import { RecentSearches } from './RecentSearches';
import { VoicePanel } from './VoicePanel';

/** The input that the user opened. A denied permission shows its field in every mode. */
type InputMode = 'default' | 'request' | 'location';

export function HomeScreen() {
  const { session, location } = useStores();
  const voiceInput = useVoiceInput();
  const voiceAvailability = useDeviceState(selectVoiceAvailability);
  const isLocationDenied = useDeviceState(state => state.permissions.location === 'denied');
  const hasTypedLocation = useSettings(settings => settings.typedLocation !== null);
  const [selectedMode, setSelectedMode] = useState<InputMode>('default');

  const isListening = voiceInput !== null;
  const mode = isListening ? 'default' : selectedMode;
  const hasRequestField = mode === 'request' || voiceAvailability !== 'available';
  const hasLocationField = mode === 'location' || (isLocationDenied && !hasTypedLocation);

  const closeInput = () => setSelectedMode('default');

  function cancelInput(): void {
    if (mode === 'location') {
      location.setQuery('');
    }
    closeInput();
  }
  useBackButton(cancelInput, mode !== 'default');

  const topBar = isListening ? (
    <TopBar
      left={
        <IconButton
          accessibilityLabel="Cancel listening"
          icon={faXmark}
          onPress={session.cancelListening}
        />
      }
    />
  ) : (
    <SearchTopBar
      screenNames={['Home', 'Map']}
      selectedName="Home"
      left={
        mode === 'default' ? (
          !hasRequestField && <KeyboardButton onPress={() => setSelectedMode('request')} />
        ) : (
          <IconButton accessibilityLabel="Cancel typing" icon={faXmark} onPress={cancelInput} />
        )
      }
    />
  );

  return (
    <ScrollScreen background={<GlowBackground centerYRatio={0.5} />} topBar={topBar}>
      <OfflineBanner />
      {voiceInput ? (
        <LiveTranscript voiceInput={voiceInput} />
      ) : (
        <Prompt
          text={mode === 'location' ? 'Where should\nwe look?' : 'What are you\nhungry for?'}
          onOriginPress={hasLocationField ? undefined : () => setSelectedMode('location')}
        />
      )}
      {hasRequestField && (
        <RequestField
          icon={faMagnifyingGlass}
          autoFocus={mode === 'request'}
          onSubmit={closeInput}
        />
      )}
      {hasLocationField && <OriginPicker autoFocus={mode === 'location'} onSelect={closeInput} />}
      {mode === 'default' && !hasRequestField && <VoicePanel isListening={isListening} />}
      <PermissionNotice />
      {voiceAvailability === 'unavailable' && (
        <Notice tone="info" message="Voice search isn’t available on this phone right now." />
      )}
      {mode !== 'location' && (
        // The chips keep their space while listening, so that the waveform does not move.
        <View aria-hidden={isListening} style={[styles.recent, isListening && styles.hidden]}>
          <RecentSearches />
        </View>
      )}
    </ScrollScreen>
  );
}

function KeyboardButton({ onPress }: { onPress: () => void }) {
  const isOnline = useDeviceState(state => state.isOnline);
  return (
    <IconButton
      accessibilityLabel="Type a request"
      icon={faKeyboard}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  recent: { marginTop: 'auto', paddingTop: SPACING.sm },
  hidden: { pointerEvents: 'none', opacity: 0 },
});
