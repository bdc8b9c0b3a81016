import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { faChevronDown, faChevronUp, faClock } from '../../components/base/icons';
import { ListRow } from '../../components/base/ListRow';
import { Touchable } from '../../components/base/Touchable';
import { OpenStatusLine } from '../../components/place/OpenStatusLine';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { getOpenStatus, getWeekHours, type DayHours } from '../../search/openingHours';
import { compactTexts } from '../../search/text';
import type { Place } from '../../services/apiTypes';
import { SPACING } from '../../theme';

/** Today's hours and the open status. A tap shows the rest of the week. */
export function OpeningHours({ place }: { place: Place }) {
  const now = useCurrentTime();
  const format = useDisplayFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const status = getOpenStatus(place, now, format);
  const [today, ...laterDays] = getWeekHours(place, now, format) ?? [];

  if (!today) {
    return <ListRow icon={faClock} title={status.label} subtitle="Check before you go" />;
  }
  return (
    <View>
      <Touchable
        accessibilityLabel={compactTexts(['Today', today.hours, status.label, status.detail]).join(
          ', ',
        )}
        accessibilityHint="Shows the hours of the week"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon={faClock}
          title="Today"
          titleAccessory={<OpenStatusLine status={status} />}
          subtitle={today.hours}
        >
          <Icon icon={isExpanded ? faChevronUp : faChevronDown} color="secondaryLabel" size={14} />
        </ListRow>
      </Touchable>
      {isExpanded && <WeekHours days={laterDays} />}
    </View>
  );
}

function WeekHours({ days }: { days: DayHours[] }) {
  return (
    <Animated.View entering={FadeIn} style={styles.week}>
      {days.map(({ dayName, hours }) => (
        <View key={dayName} accessible style={styles.day}>
          <AppText variant="footnoteStrong">{dayName}</AppText>
          <AppText variant="footnote" color="secondaryLabel" style={styles.hours}>
            {hours}
          </AppText>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  week: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  day: { flexDirection: 'row', gap: SPACING.md },
  hours: { flex: 1, textAlign: 'right' },
});
