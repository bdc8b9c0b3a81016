import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { ListCard } from '../../components/base/Card';
import { SPACING } from '../../theme';

interface SectionProps {
  title: string;
  /** A button at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="secondaryLabel" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <ListCard>{children}</ListCard>
    </View>
  );
}

interface SettingRowProps {
  label: string;
  /** The control or the value. It wraps below `label` when both do not fit. */
  children: ReactNode;
}

export function SettingRow({ label, children }: SettingRowProps) {
  return (
    <View style={styles.row}>
      <AppText variant="callout">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  title: { paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs + 2,
  },
});
