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

export function HistorySection({ onClearPress }: { onClearPress: () => void }) {
  const entries = useHistoryEntries();
  const now = useCurrentTime();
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
      {entries.map(entry => (
        <HistoryRow key={entry.id} entry={entry} now={now} />
      ))}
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
