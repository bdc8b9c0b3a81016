import microphone from '@iconify-icons/noto/studio-microphone';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { BackButton } from '../../components/base/BackButton';
import { Card } from '../../components/base/Card';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { StatusMessage } from '../../components/base/StatusMessage';
import { ResultSummary } from '../../components/place/ResultSummary';
import { OfflineBanner } from '../../components/search/OfflineBanner';
import { SearchStatus } from '../../components/search/SearchStatus';
import { SearchTopBar } from '../../components/search/SearchTopBar';
import { useDockInset, VoiceDock } from '../../components/voice/VoiceDock';
import { useDisplayedSession, type DisplayedSession } from '../../hooks/useDisplayedSession';
import { ResultsHeader } from './ResultsHeader';
import { SkeletonCards } from './SkeletonCards';

const CARD_STAGGER_MS = 60;

export function ResultsScreen() {
  const session = useDisplayedSession();
  const paddingBottom = useDockInset();
  return (
    <>
      <ScrollScreen
        topBar={
          <SearchTopBar
            left={<BackButton />}
            screenNames={['Results', 'Map']}
            selectedName="Results"
          />
        }
        contentStyle={{ paddingBottom }}
      >
        <OfflineBanner />
        <ResultsHeader session={session} />
        <ResultsBody session={session} />
      </ScrollScreen>
      <VoiceDock hint={session.status === 'results' ? '“Open number one”' : 'a new craving'} />
    </>
  );
}

function ResultsBody({ session }: { session: DisplayedSession }) {
  switch (session.status) {
    case 'interpreting':
    case 'searching':
      return <SkeletonCards />;
    case 'results':
      return session.results.map((result, index) => (
        <Animated.View
          key={result.place.placeId}
          entering={FadeInDown.delay(index * CARD_STAGGER_MS)}
        >
          <Card>
            <ResultSummary result={result} isPrimary={index === 0} />
          </Card>
        </Animated.View>
      ));
    case 'empty':
    case 'error':
      return <SearchStatus outcome={session} layout="page" />;
    case 'idle':
      return (
        <StatusMessage
          layout="page"
          illustration={microphone}
          title="Ready when you are"
          message="Ask for a dish, a cuisine or a restaurant."
        />
      );
  }
}
