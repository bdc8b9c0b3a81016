import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { faStar } from '../../components/base/icons';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { useOrigin } from '../../hooks/useOrigin';
import {
  describePriceLevel,
  formatDistance,
  formatPriceLevel,
  formatRating,
  formatReviewCount,
} from '../../search/formatting';
import type { RankedResult } from '../../search/types';
import { COMPACT_FONT_SCALE, createStylesHook, SPACING } from '../../theme';

export function PlaceStats({ result: { place, distanceM } }: { result: RankedResult }) {
  const styles = useStyles();
  const { unit } = useDisplayFormat();
  const originName = useOrigin()?.name;
  const { rating, reviewCount, priceLevel } = place;
  return (
    <Card style={styles.stats}>
      {rating === null ? (
        <Stat value={null} caption="Not rated" />
      ) : (
        <Stat value={formatRating(rating)} caption={describeReviews(reviewCount)} hasStar />
      )}
      <View style={styles.separator} />
      {priceLevel === null ? (
        <Stat value={null} caption="No price listed" />
      ) : (
        <Stat value={formatPriceLevel(priceLevel)} caption={describePriceLevel(priceLevel)} />
      )}
      <View style={styles.separator} />
      <Stat
        value={formatDistance(distanceM, unit)}
        caption={originName ? `From ${originName}` : 'Away'}
      />
    </Card>
  );
}

function describeReviews(reviewCount: number | null): string {
  if (reviewCount === null) {
    return 'Rating';
  }
  return `${formatReviewCount(reviewCount)} ${reviewCount === 1 ? 'review' : 'reviews'}`;
}

interface StatProps {
  /** Null when the record lacks the value. */
  value: string | null;
  caption: string;
  hasStar?: boolean;
}

function Stat({ value, caption, hasStar = false }: StatProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      <View aria-hidden={value === null} style={styles.value}>
        {hasStar && <Icon icon={faStar} color="star" />}
        <AppText
          variant="name"
          color={value === null ? 'secondaryLabel' : 'label'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {value ?? '–'}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="secondaryLabel"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stats: { flexDirection: 'row', paddingVertical: SPACING.md },
  stat: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  separator: {
    width: StyleSheet.hairlineWidth,
    marginVertical: SPACING.xs,
    backgroundColor: colors.separator,
  },
}));
