import compass from '@iconify-icons/noto/compass';
import construction from '@iconify-icons/noto/construction';
import emptyPlate from '@iconify-icons/noto/fork-and-knife-with-plate';
import hourglass from '@iconify-icons/noto/hourglass-not-done';
import pushpin from '@iconify-icons/noto/round-pushpin';
import antenna from '@iconify-icons/noto/satellite-antenna';
import microphone from '@iconify-icons/noto/studio-microphone';
import { useDisplayFormat } from '../../hooks/useDisplayFormat';
import { useIsOnline, useStores } from '../../hooks/useStores';
import { describeEmptySearch, describeError } from '../../search/messages';
import type { EmptyOutcome, ErrorOutcome, SearchErrorKind } from '../../search/types';
import { Button } from '../base/Button';
import { faRotateRight, faUpRightAndDownLeftFromCenter } from '../base/icons';
import type { IllustrationSource } from '../base/Illustration';
import { StatusMessage, type StatusLayout } from '../base/StatusMessage';
import { LocationField } from './LocationField';
import { LocationList } from './LocationList';

const ERROR_ILLUSTRATIONS: Record<SearchErrorKind, IllustrationSource> = {
  no_speech: microphone,
  transcription_timeout: hourglass,
  transcription_failed: microphone,
  location_required: pushpin,
  location_unknown: pushpin,
  location_unavailable: compass,
  timeout: hourglass,
  unreachable: antenna,
  rate_limited: hourglass,
  refused: construction,
};

interface StatusProps<Outcome> {
  outcome: Outcome;
  /** A state that shows a field or a list is always compact, to leave room for it. */
  layout: StatusLayout;
}

/** Explains a search that gave no results, and offers the next step. */
export function SearchStatus({ outcome, layout }: StatusProps<EmptyOutcome | ErrorOutcome>) {
  return outcome.status === 'empty' ? (
    <EmptyStatus outcome={outcome} layout={layout} />
  ) : (
    <ErrorStatus outcome={outcome} layout={layout} />
  );
}

function EmptyStatus({ outcome, layout }: StatusProps<EmptyOutcome>) {
  const { session, location } = useStores();
  const isOnline = useIsOnline();
  const { title, message, canWiden, cities } = describeEmptySearch(outcome, useDisplayFormat());
  const hasCities = cities.length > 0;
  return (
    <StatusMessage
      layout={hasCities ? 'compact' : layout}
      illustration={hasCities ? compass : emptyPlate}
      title={title}
      message={message}
    >
      {canWiden && (
        <Button
          label="Widen search"
          icon={faUpRightAndDownLeftFromCenter}
          disabled={!isOnline}
          onPress={session.widenSearch}
        />
      )}
      {hasCities && <LocationList locations={cities} onSelect={location.selectLocation} />}
    </StatusMessage>
  );
}

function ErrorStatus({ outcome: { errorKind }, layout }: StatusProps<ErrorOutcome>) {
  const { retrySearch } = useStores().session;
  const isOnline = useIsOnline();
  const { title, message, action } = describeError(errorKind);
  const needsLocation = action === 'choose_location' || errorKind === 'location_unavailable';
  return (
    <StatusMessage
      layout={needsLocation ? 'compact' : layout}
      illustration={ERROR_ILLUSTRATIONS[errorKind]}
      title={title}
      message={message}
    >
      {needsLocation && <LocationField />}
      {action === 'retry' && (
        <Button
          label="Retry"
          icon={faRotateRight}
          variant={needsLocation ? 'tinted' : 'filled'}
          disabled={!isOnline}
          onPress={retrySearch}
        />
      )}
    </StatusMessage>
  );
}
