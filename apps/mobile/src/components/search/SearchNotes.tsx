import { StyleSheet, View } from 'react-native';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { getSearchNotes } from '../../search/header';
import type { SettledSession } from '../../stores/sessionTypes';
import { SPACING, TYPOGRAPHY } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { faCircleInfo } from '../base/icons';

/** What a finished search could not check or had to change. Empty when there is nothing to say. */
export function SearchNotes({ session }: { session: SettledSession }) {
  const format = useDisplayFormat();
  const results = session.status === 'results' ? session.results : [];
  const notes = 'search' in session ? getSearchNotes(session.search, results, format) : [];
  if (notes.length === 0) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {notes.map(note => (
        <View key={note} style={styles.note}>
          <Icon icon={faCircleInfo} color="accent" size={TYPOGRAPHY.footnote.fontSize} />
          <AppText variant="label" color="secondaryLabel" style={styles.text}>
            {note}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xxs },
  note: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
