import { StyleSheet, View } from 'react-native';
import type { RankedResult } from '../../search/types';
import { SPACING } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { faCircleCheck, faCircleExclamation } from '../base/icons';

export function MatchReason({ result }: { result: RankedResult }) {
  return (
    <View style={styles.reason}>
      {result.isReasonWarning ? (
        <Icon icon={faCircleExclamation} color="warning" size={17} />
      ) : (
        <Icon icon={faCircleCheck} color="accent" size={17} />
      )}
      <AppText color="secondaryLabel" style={styles.text}>
        {result.reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flex: 1 },
});
