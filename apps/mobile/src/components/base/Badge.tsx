import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';

export type BadgeTone = 'success' | 'warning' | 'error' | 'neutral';

const TONE_COLORS: Record<BadgeTone, { foreground: ColorName; background: ColorName }> = {
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'secondaryLabel', background: 'fill' },
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: SPACING.xs - 1,
    borderRadius: RADIUS.tile,
  },
});
