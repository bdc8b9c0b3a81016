import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

const ICON_TILE_SIZE = 36;

interface ListRowProps {
  icon: IconDefinition;
  title: string;
  /** Follows `title` on its line. */
  titleAccessory?: ReactNode;
  subtitle?: string | null;
  /** The accessory at the end of the row. */
  children?: ReactNode;
}

export function ListRow({ icon, title, titleAccessory, subtitle, children }: ListRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color="accent" size={19} />
      </View>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="calloutStrong">{title}</AppText>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText variant="footnote" color="secondaryLabel">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 1,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
