import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { RequestTitle } from '../../components/search/RequestTitle';
import { SearchNotes } from '../../components/search/SearchNotes';
import type { DisplayedSession } from '../../hooks/useDisplayedSession';
import { getSessionRequest, isPendingSession } from '../../stores/sessionTypes';
import { SPACING } from '../../theme';

export function ResultsHeader({ session }: { session: DisplayedSession }) {
  if (isPendingSession(session)) {
    return (
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Finding…
        </AppText>
        <Transcript text={session.transcript} />
      </View>
    );
  }
  const request = getSessionRequest(session);
  return (
    request && (
      <View style={styles.header}>
        <RequestTitle request={request} titleVariant="title" filterVariant="button" />
        <Transcript text={request.transcript} />
        <SearchNotes session={session} />
      </View>
    )
  );
}

function Transcript({ text }: { text: string }) {
  return (
    <AppText color="secondaryLabel" numberOfLines={2}>
      “{text}”
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs },
});
