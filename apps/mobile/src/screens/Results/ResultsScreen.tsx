import microphone from '@iconify-icons/noto/studio-microphone';
import { BackButton } from '../../components/base/BackButton';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { StatusMessage } from '../../components/base/StatusMessage';
import { OfflineBanner } from '../../components/search/OfflineBanner';
import { SearchStatus } from '../../components/search/SearchStatus';
import { SearchTopBar } from '../../components/search/SearchTopBar';
import { useDockInset, VoiceDock } from '../../components/voice/VoiceDock';
import { useDisplayedSession, type DisplayedSession } from '../../hooks/useDisplayedSession';
import { ResultList } from './ResultList';
import { ResultsHeader } from './ResultsHeader';
import { SkeletonCards } from './SkeletonCards';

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
        scrollResetKey={session}
      >
        <OfflineBanner />
        <ResultsHeader session={session} />
        <ResultsBody session={session} />
      </ScrollScreen>
      <VoiceDock />
    </>
  );
}

function ResultsBody({ session }: { session: DisplayedSession }) {
  switch (session.status) {
    case 'interpreting':
    case 'searching':
      return <SkeletonCards />;
    case 'results':
      return <ResultList outcome={session} />;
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
