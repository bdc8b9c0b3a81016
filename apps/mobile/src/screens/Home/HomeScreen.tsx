import { StyleSheet, View } from 'react-native';
import { faMagnifyingGlass } from '../../components/base/icons';
import { Notice } from '../../components/base/Notice';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { OfflineBanner } from '../../components/search/OfflineBanner';
import { PermissionNotice } from '../../components/search/PermissionNotice';
import { RequestField } from '../../components/search/RequestField';
import { GlowBackground } from '../../components/voice/GlowBackground';
import { useDeviceState, useIsOnline } from '../../hooks/useStores';
import { useVoiceInput } from '../../hooks/useVoiceInput';
import { selectVoiceAvailability } from '../../stores/deviceStore';
import { FoodRow } from './FoodButtons';
import { LiveTranscript, Prompt } from './Headline';
import { HomeTopBar } from './HomeTopBar';
import { OriginPicker } from './OriginPicker';
import { RecentSearches } from './RecentSearches';
import { useHomeFields } from './useHomeFields';
import { VoicePanel } from './VoicePanel';

export function HomeScreen() {
  const voiceInput = useVoiceInput();
  const voiceAvailability = useDeviceState(selectVoiceAvailability);
  const isOnline = useIsOnline();
  const isListening = voiceInput !== null;
  const fields = useHomeFields(isListening);
  const { request, location } = fields;
  const isOnlyChoosingLocation = request.status === 'hidden' && location.status === 'opened';
  const hasWaveform = request.status === 'hidden' && location.status !== 'opened';

  return (
    <ScrollScreen
      background={hasWaveform && isOnline && <GlowBackground centerYRatio={0.52} />}
      topBar={<HomeTopBar fields={fields} isListening={isListening} />}
    >
      <OfflineBanner />
      {voiceInput ? (
        <LiveTranscript voiceInput={voiceInput} />
      ) : (
        <Prompt
          text={isOnlyChoosingLocation ? 'Where should\nwe look?' : 'What are you\nhungry for?'}
          onOriginPress={location.status === 'hidden' && isOnline ? location.open : undefined}
        />
      )}
      {request.status !== 'hidden' && (
        <RequestField
          icon={faMagnifyingGlass}
          autoFocus={request.status === 'opened'}
          onSubmit={fields.closeFields}
        />
      )}
      {location.status !== 'hidden' && (
        <OriginPicker autoFocus={location.status === 'opened'} onSelect={location.close} />
      )}
      {hasWaveform && <VoicePanel isListening={isListening} />}
      {request.status !== 'hidden' && <FoodRow />}
      <PermissionNotice />
      {voiceAvailability === 'unavailable' && (
        <Notice tone="info" message="Voice search isn’t available on this phone right now." />
      )}
      {!isOnlyChoosingLocation && (
        // The chips keep their space while listening, so that the waveform does not move.
        <View aria-hidden={isListening} style={[styles.recent, isListening && styles.hidden]}>
          <RecentSearches />
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  recent: { flexGrow: 0.5, justifyContent: 'flex-end' },
  hidden: { pointerEvents: 'none', opacity: 0 },
});
