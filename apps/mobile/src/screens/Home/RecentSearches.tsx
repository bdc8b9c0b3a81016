import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Illustration } from '../../components/base/Illustration';
import { Touchable } from '../../components/base/Touchable';
import { getIntentIllustration } from '../../components/place/foodIllustrations';
import { useHistoryEntries, useIsOnline, useStores } from '../../hooks/useStores';
import { parseEntryIntent } from '../../stores/historyStore';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';

const CHIP_COUNT = 3;

export function RecentSearches() {
  const styles = useStyles();
  const { rerunHistoryEntry } = useStores().session;
  const entries = useHistoryEntries().slice(0, CHIP_COUNT);
  const isOnline = useIsOnline();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <AppText role="heading" variant="label" color="secondaryLabel" style={styles.heading}>
        Recent
      </AppText>
      <View style={styles.chips}>
        {entries.map(entry => (
          <Touchable
            key={entry.id}
            accessibilityLabel={`Search again for ${entry.transcript}`}
            disabled={!isOnline}
            onPress={() => rerunHistoryEntry(entry)}
            style={styles.chip}
          >
            <Illustration source={getIntentIllustration(parseEntryIntent(entry))} size={22} />
            <AppText numberOfLines={1} style={styles.transcript}>
              {entry.transcript}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  heading: { marginBottom: SPACING.sm, marginLeft: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  transcript: { flexShrink: 1, fontWeight: '500' },
}));
