import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook, RADIUS, SPACING } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** Stacks its children with a separator between each pair. */
export function RowList({ children }: Pick<ViewProps, 'children'>) {
  const styles = useStyles();
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={styles.separator} />}
        {row}
      </Fragment>
    ));
}

export function ListCard({ children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card {...viewProps}>
      <View style={styles.clip}>
        <RowList>{children}</RowList>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  clip: { borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.separator,
  },
}));
