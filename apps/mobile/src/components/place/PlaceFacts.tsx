import { StyleSheet, View } from 'react-native';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import {
  formatDistance,
  formatPriceLevel,
  formatRating,
  formatReviewCount,
} from '../../search/formatting';
import { getPlaceCategory } from '../../search/labels';
import type { RankedResult } from '../../search/types';
import type { Place } from '../../services/apiTypes';
import { SPACING } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { faStar } from '../base/icons';

/** Rating, price and distance in one line. The category takes the position of a missing price. */
export function PlaceFacts({ result: { place, distanceM } }: { result: RankedResult }) {
  const { unit } = useDisplayFormat();
  return (
    <View style={styles.facts}>
      <Rating place={place} />
      <AppText color="secondaryLabel">·</AppText>
      {place.priceLevel === null ? (
        <AppText color="secondaryLabel">{getPlaceCategory(place)}</AppText>
      ) : (
        <AppText variant="bodyStrong">{formatPriceLevel(place.priceLevel)}</AppText>
      )}
      <AppText color="secondaryLabel">·</AppText>
      <AppText variant="bodyStrong">{formatDistance(distanceM, unit)}</AppText>
    </View>
  );
}

function Rating({ place: { rating, reviewCount } }: { place: Place }) {
  if (rating === null) {
    return <AppText color="secondaryLabel">Not rated</AppText>;
  }
  return (
    <>
      <Icon icon={faStar} color="star" size={16} />
      <AppText variant="bodyStrong">{formatRating(rating)}</AppText>
      {reviewCount !== null && (
        <AppText color="secondaryLabel">({formatReviewCount(reviewCount)})</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
