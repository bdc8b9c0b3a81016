import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ResultSummary } from '../../components/place/ResultSummary';
import { useIsOnline, useStores } from '../../hooks/useStores';
import { canWidenSearch } from '../../search/radius';
import { RESULT_COUNT } from '../../search/ranking';
import type { ResultsOutcome } from '../../search/types';
import { SPACING } from '../../theme';

const CARD_STAGGER_MS = 60;

export function ResultList({ outcome }: { outcome: ResultsOutcome }) {
  return (
    <>
      {outcome.results.map((result, index) => (
        <Animated.View
          key={result.place.placeId}
          entering={FadeInDown.delay(index * CARD_STAGGER_MS)}
        >
          <Card>
            <ResultSummary result={result} isPrimary={index === 0} />
          </Card>
        </Animated.View>
      ))}
      <MoreResultsButton outcome={outcome} />
    </>
  );
}

function MoreResultsButton({ outcome }: { outcome: ResultsOutcome }) {
  const { showMoreResults, widenSearch } = useStores().session;
  const isOnline = useIsOnline();
  const buttonProps = { variant: 'plain', size: 'small', style: styles.button } as const;

  if (outcome.remainingCandidates.length > 0) {
    return <Button label="Something else" onPress={showMoreResults} {...buttonProps} />;
  }
  if (outcome.results.length < RESULT_COUNT && canWidenSearch(outcome.search)) {
    return (
      <Button label="Widen search" disabled={!isOnline} onPress={widenSearch} {...buttonProps} />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginVertical: -SPACING.md },
});
