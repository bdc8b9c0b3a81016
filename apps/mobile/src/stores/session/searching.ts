import { getDisplayFormat } from '../../search/formatting';
import { applyDisplayedPrices, interpretTranscript } from '../../search/interpretation';
import { OFFLINE_MESSAGE } from '../../search/messages';
import { runSearch } from '../../search/pipeline';
import type { StartedSearch } from '../../search/prefetch';
import { createOutcomeReply, type Reply } from '../../search/replies';
import type { DisplayFormat, SearchOutcome, SearchRequest } from '../../search/types';
import {
  getSessionRequest,
  getSessionResults,
  isExpiredSession,
  isPendingSession,
  type PendingSession,
} from '../sessionTypes';
import type { Turn } from './turns';

/** Interprets `transcript` while the position is refreshed. Changes nothing on screen. */
export function startSearch(turn: Turn, transcript: string, signal: AbortSignal): StartedSearch {
  turn.location.refreshPosition();
  const previous = getRefinableRequest(turn, transcript);
  const interpretation = interpretTranscript(turn.services.api, transcript, previous, signal);
  let outcome: Promise<SearchOutcome> | undefined;
  return {
    interpretation,
    getOutcome() {
      outcome ??= interpretation.then(({ request }) => searchPlaces(turn, request, signal));
      return outcome;
    },
  };
}

/** Searches for a request that is already interpreted. */
export async function repeatSearch(turn: Turn, request: SearchRequest): Promise<Reply> {
  if (!turn.device.getState().isOnline) {
    return showNotice(turn, OFFLINE_MESSAGE);
  }
  showProgress(turn, 'searching', request.transcript);
  return showOutcome(turn, await searchPlaces(turn, request, turn.signal));
}

export function showProgress(
  turn: Turn,
  status: PendingSession['status'],
  transcript: string,
): void {
  const wasPending = isPendingSession(turn.getState().session);
  turn.setState({ session: { status, transcript, previous: turn.getSettledSession() } });
  if (!wasPending) {
    turn.presenter.showSearch();
    turn.audio.announceText('Finding…');
  }
}

export function showOutcome(turn: Turn, outcome: SearchOutcome): Reply {
  turn.setState({ session: outcome, offeredCommand: null });
  turn.history.saveOutcome(outcome);
  return describeOutcome(turn, outcome);
}

/** Shows `message` as a toast, and returns it as the reply. */
export function showNotice(turn: Turn, message: string): Reply {
  turn.presenter.showToast(message);
  return { statement: message };
}

export function describeOutcome(turn: Turn, outcome: SearchOutcome): Reply {
  return createOutcomeReply(outcome, new Date(), getTurnFormat(turn));
}

export function getTurnFormat({ settings, device }: Turn): DisplayFormat {
  return getDisplayFormat(settings.getState(), device.getState());
}

function searchPlaces(turn: Turn, request: SearchRequest, signal: AbortSignal) {
  const environment = {
    api: turn.services.api,
    settingsRadiusKm: turn.settings.getState().radiusKm,
    resolveOrigin: turn.location.resolveOrigin,
  };
  return runSearch(request, environment, signal);
}

function getRefinableRequest(turn: Turn, transcript: string): SearchRequest | null {
  const session = turn.getSettledSession();
  const request = isExpiredSession(session) ? null : getSessionRequest(session);
  return request && applyDisplayedPrices(request, getSessionResults(session), transcript);
}
