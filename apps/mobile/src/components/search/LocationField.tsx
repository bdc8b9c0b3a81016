import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocationState, useStores } from '../../hooks/useStores';
import { MAX_LOCATION_QUERY_LENGTH } from '../../search/geocoding';
import type { Place } from '../../services/apiTypes';
import { SPACING, useTheme } from '../../theme';
import { AppText } from '../base/AppText';
import { faLocationDot } from '../base/icons';
import { TextField } from '../base/TextField';
import { LocationList } from './LocationList';

const FAILURE_MESSAGES = {
  unknown: 'We don’t know that place. Try a nearby city.',
  failed: 'Couldn’t look that up. Check your connection.',
};

interface LocationFieldProps {
  autoFocus?: boolean;
  onSelect?: () => void;
}

/** Sets the location to search from, with suggestions while the user types. */
export function LocationField({ autoFocus, onSelect }: LocationFieldProps) {
  const { colors } = useTheme();
  const { setQuery, submitQuery, selectLocation } = useStores().location;
  const { query, suggestions, suggestionStatus } = useLocationState(state => state);

  function selectSuggestion(location: Place): void {
    Keyboard.dismiss();
    selectLocation(location);
    onSelect?.();
  }

  async function selectBestMatch(): Promise<void> {
    if (await submitQuery()) {
      onSelect?.();
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        accessibilityLabel="Location"
        icon={faLocationDot}
        placeholder="City, area or street"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="done"
        maxLength={MAX_LOCATION_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectBestMatch}
      >
        {suggestionStatus === 'loading' && (
          <ActivityIndicator color={colors.secondaryLabel} style={styles.spinner} />
        )}
      </TextField>
      {(suggestionStatus === 'unknown' || suggestionStatus === 'failed') && (
        <FieldError message={FAILURE_MESSAGES[suggestionStatus]} />
      )}
      {suggestions.length > 0 && (
        <LocationList locations={suggestions} onSelect={selectSuggestion} />
      )}
    </View>
  );
}

function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="footnote" color="error" style={styles.failure}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  spinner: { marginRight: SPACING.md },
  failure: { paddingHorizontal: SPACING.lg },
});
