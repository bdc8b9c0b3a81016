import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/base/ActionSheet';
import { Button } from '../../components/base/Button';
import { faClockRotateLeft } from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { TextButton } from '../../components/base/TextButton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useHistoryEntries, useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { HistoryRow } from './HistoryRow';
import { Section } from './Section';

/** Keeps the screen quick to open, and the sections below within reach. */
const COLLAPSED_ROW_COUNT = 5;

export function HistorySection({ onClearPress }: { onClearPress: () => void }) {
  const entries = useHistoryEntries();
  const now = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);

  if (entries.length === 0) {
    return (
      <Section title="History">
        <ListRow
          icon={faClockRotateLeft}
          title="No searches yet"
          subtitle="Say a craving and it shows up here."
        />
      </Section>
    );
  }
  return (
    <Section
      title="History"
      action={<TextButton label="Clear history" color="error" onPress={onClearPress} />}
    >
      {visibleEntries.map(entry => (
        <HistoryRow key={entry.id} entry={entry} now={now} />
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          label={`Show all ${entries.length}`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

export function ClearHistorySheet({ onClose }: { onClose: () => void }) {
  const { clearHistory } = useStores().history;

  function confirmClear(): void {
    clearHistory();
    onClose();
  }

  return (
    <ActionSheet
      title="Clear history?"
      message="This deletes every saved search from this phone. It can’t be undone."
      onClose={onClose}
    >
      <Button
        label="Delete all"
        variant="destructive"
        onPress={confirmClear}
        style={styles.button}
      />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
