import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { BackButton } from '../../components/base/BackButton';
import { FrostedBackground } from '../../components/base/FrostedBackground';
import { Notice } from '../../components/base/Notice';
import { OfflineBanner } from '../../components/search/OfflineBanner';
import { RequestTitle } from '../../components/search/RequestTitle';
import { SearchNotes } from '../../components/search/SearchNotes';
import { SearchTopBar } from '../../components/search/SearchTopBar';
import type { DisplayedSession } from '../../hooks/useDisplayedSession';
import { getSessionRequest, isPendingSession } from '../../stores/sessionTypes';
import { RADIUS, SPACING, useTheme } from '../../theme';

interface MapHeaderProps {
  session: DisplayedSession;
  haveTilesFailed: boolean;
  onHeightChange: (height: number) => void;
}

export function MapHeader({ session, haveTilesFailed, onHeightChange }: MapHeaderProps) {
  return (
    <View onLayout={event => onHeightChange(event.nativeEvent.layout.height)} style={styles.header}>
      <SearchTopBar
        left={<BackButton />}
        screenNames={[session.status === 'idle' ? 'Home' : 'Results', 'Map']}
        selectedName="Map"
      />
      <View style={styles.messages}>
        <RequestSummary session={session} />
        <OfflineBanner />
        {haveTilesFailed && (
          <Notice tone="warning" title="The map couldn’t load." message="The list still works." />
        )}
      </View>
    </View>
  );
}

function RequestSummary({ session }: { session: DisplayedSession }) {
  const { colors } = useTheme();
  if (isPendingSession(session)) {
    return (
      <View style={[styles.summary, styles.pendingSummary]}>
        <FrostedBackground borderRadius={RADIUS.tile} />
        <ActivityIndicator color={colors.accent} />
        <AppText role="heading" variant="bodyStrong">
          Finding…
        </AppText>
      </View>
    );
  }
  const request = getSessionRequest(session);
  return (
    request && (
      <View style={styles.summary}>
        <FrostedBackground borderRadius={RADIUS.tile} />
        <RequestTitle request={request} titleVariant="bodyStrong" filterVariant="body" />
        <SearchNotes session={session} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none', paddingBottom: SPACING.sm },
  messages: { pointerEvents: 'box-none', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  summary: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pendingSummary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
