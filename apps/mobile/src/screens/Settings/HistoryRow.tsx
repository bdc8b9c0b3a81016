import { useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/base/AppText';
import { Illustration } from '../../components/base/Illustration';
import { Touchable } from '../../components/base/Touchable';
import { getIntentIllustration } from '../../components/place/foodIllustrations';
import { useStores } from '../../hooks/useStores';
import { formatHistoryTime } from '../../search/formatting';
import { parseEntryIntent, type HistoryEntry } from '../../stores/historyStore';
import { COMPACT_FONT_SCALE, createStylesHook, SPACING } from '../../theme';

interface HistoryRowProps {
  entry: HistoryEntry;
  now: Date;
}

/** A tap runs the search again. A swipe, or a screen reader's action, deletes it. */
export function HistoryRow({ entry, now }: HistoryRowProps) {
  const styles = useStyles();
  const { history, session } = useStores();
  const [isSwiped, setIsSwiped] = useState(false);
  const time = formatHistoryTime(entry.createdAt, now);
  const deleteEntry = () => history.deleteEntry(entry.id);

  function rerunEntry(): void {
    if (!isSwiped) {
      session.rerunHistoryEntry(entry);
    }
  }

  const renderDeleteButton = () => (
    <Touchable
      accessibilityLabel={`Delete ${entry.transcript}`}
      aria-hidden={!isSwiped}
      onPress={deleteEntry}
      style={[styles.deleteButton, isSwiped && styles.revealedDeleteButton]}
    >
      <AppText variant="calloutStrong" color="onFill">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.surface}
    >
      <Touchable
        accessibilityLabel={`Search again for ${entry.transcript}`}
        accessibilityHint={time}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={deleteEntry}
        onPress={rerunEntry}
        style={styles.row}
      >
        <Illustration source={getIntentIllustration(parseEntryIntent(entry))} size={26} />
        <AppText variant="callout" numberOfLines={2} style={styles.transcript}>
          {entry.transcript}
        </AppText>
        <AppText
          variant="footnote"
          color="secondaryLabel"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {time}
        </AppText>
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  transcript: { flex: 1 },
  deleteButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  // A covered button has no color, which would show around the rounded corners of the card.
  revealedDeleteButton: { backgroundColor: colors.errorFill },
}));
