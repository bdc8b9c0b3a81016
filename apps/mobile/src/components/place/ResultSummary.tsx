import { useWindowDimensions, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useStores } from '../../hooks/useStores';
import { describePriceLevel, formatDistance, formatRating } from '../../search/formatting';
import { getOpenStatus, type OpenStatus } from '../../search/openingHours';
import { compactTexts } from '../../search/text';
import type { DistanceUnit, RankedResult } from '../../search/types';
import {
  COMPACT_FONT_SCALE,
  createCircleStyle,
  createStylesHook,
  getMaxFontScale,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../theme';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { faLocationArrow } from '../base/icons';
import { Touchable } from '../base/Touchable';
import { MatchReason } from './MatchReason';
import { OpenStatusLine } from './OpenStatusLine';
import { PlaceFacts } from './PlaceFacts';
import { PlaceTile, TILE_SIZE } from './PlaceTile';

const GO_ICON_AND_PADDING_WIDTH = 58;
const GO_LABEL_WIDTH = 24;
const SMALL_TILE_SIZE = 54;
const RANK_BADGE_SIZE = 28;

interface ResultSummaryProps {
  result: RankedResult;
  /** Fills the Go button. */
  isPrimary: boolean;
}

/** The content of a result card and of a pin's sheet. It opens Detail, and Go opens directions. */
export function ResultSummary({ result, isPrimary }: ResultSummaryProps) {
  const styles = useStyles();
  const { openDirections } = useStores().session;
  const { openDetail } = useOpenScreen();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > COMPACT_FONT_SCALE;
  const isNarrowScreen = useIsNarrowScreen();
  const format = useDisplayFormat();
  const { place } = result;
  const openStatus = getOpenStatus(place, useCurrentTime(), format);
  const goWidth =
    GO_ICON_AND_PADDING_WIDTH + GO_LABEL_WIDTH * Math.min(fontScale, getMaxFontScale('button'));

  return (
    <View>
      <Touchable
        accessibilityLabel={describeResult(result, openStatus, format.unit)}
        accessibilityHint="Opens the details"
        onPress={() => openDetail(result)}
        style={styles.body}
      >
        <View style={styles.overview}>
          <PlaceTile
            place={place}
            size={isNarrowScreen || hasLargeText ? SMALL_TILE_SIZE : TILE_SIZE}
          />
          <View style={styles.rankBadge}>
            <AppText variant="footnoteStrong" color="inverseLabel" allowFontScaling={false}>
              {result.rank}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="name" numberOfLines={hasLargeText ? 3 : 2} style={styles.name}>
              {place.name}
            </AppText>
            <PlaceFacts result={result} />
            <OpenStatusLine status={openStatus} />
          </View>
        </View>
        <View style={[styles.reason, { marginRight: goWidth + SPACING.sm }]}>
          <MatchReason result={result} />
        </View>
      </Touchable>
      {/* VoiceOver cannot reach a button inside another, so Go is a sibling drawn on top. */}
      <Button
        label="Go"
        accessibilityLabel={`Go to ${place.name}`}
        icon={faLocationArrow}
        size="small"
        variant={isPrimary ? 'filled' : 'tinted'}
        onPress={() => openDirections(place)}
        style={[styles.goButton, { minWidth: goWidth }]}
      />
    </View>
  );
}

function describeResult(result: RankedResult, openStatus: OpenStatus, unit: DistanceUnit): string {
  const { name, rating, priceLevel } = result.place;
  return compactTexts([
    `${result.rank}. ${name}`,
    rating === null ? 'not rated' : `${formatRating(rating)} stars`,
    priceLevel !== null && describePriceLevel(priceLevel),
    formatDistance(result.distanceM, unit),
    openStatus.label,
    openStatus.detail,
    result.reason,
  ]).join(', ');
}

const useStyles = createStylesHook(({ colors }) => ({
  body: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
  overview: { flexDirection: 'row', gap: SPACING.md + 2 },
  rankBadge: {
    ...createCircleStyle(RANK_BADGE_SIZE),
    position: 'absolute',
    top: -RANK_BADGE_SIZE / 4,
    left: -RANK_BADGE_SIZE / 4,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.label,
  },
  text: { flex: 1, gap: SPACING.xs, marginTop: -SPACING.xxs },
  // The default would move a name in a right-to-left script away from its facts.
  name: { textAlign: 'left' },
  reason: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  goButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
}));
