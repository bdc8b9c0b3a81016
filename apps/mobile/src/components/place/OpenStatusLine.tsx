import { StyleSheet, View } from 'react-native';
import type { OpenStatus } from '../../search/openingHours';
import { SPACING } from '../../theme';
import { AppText } from '../base/AppText';
import { Badge, type BadgeTone } from '../base/Badge';

const STATUS_TONES: Record<OpenStatus['kind'], BadgeTone> = {
  open: 'success',
  closing_soon: 'warning',
  closed: 'error',
  unknown: 'neutral',
};

export function OpenStatusLine({ status }: { status: OpenStatus }) {
  return (
    <View style={styles.line}>
      <Badge label={status.label} tone={STATUS_TONES[status.kind]} />
      {status.detail !== null && (
        <AppText variant="footnote" color="secondaryLabel">
          {status.detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs + 2,
  },
});
