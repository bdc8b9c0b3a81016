import { getCommandResult, type Command } from '../../search/commands';
import { createResultsPage } from '../../search/pipeline';
import { canWidenSearch, widenRequest } from '../../search/radius';
import { createConfirmationReply, createDetailsReply, type Reply } from '../../search/replies';
import { NO_RESULTS_MESSAGE } from '../../search/resultReferences';
import type { RankedResult } from '../../search/types';
import { getSessionRequest, getSessionResults } from '../sessionTypes';
import { callPlace, openDirections } from './placeActions';
import { describeOutcome, getTurnFormat, repeatSearch, showNotice, showOutcome } from './searching';
import type { Turn } from './turns';

/** Returns the reply, or null when `command` ends the conversation. */
export async function runCommand(turn: Turn, command: Command): Promise<Reply | null> {
  turn.setState({ session: turn.getSettledSession() });
  switch (command.action) {
    case 'directions':
      await openDirections(turn, command.result.place, command.mapsApp);
      return null;
    case 'confirm':
      return confirmDirections(turn, command.result);
    case 'call':
      return callResult(turn, command.result);
    case 'details':
      return showDetails(turn, command.result);
    case 'show_map':
      turn.presenter.showMap();
      return null;
    case 'show_list':
      return showList(turn);
    case 'read_results':
      return readResults(turn);
    case 'repeat':
      return repeatReply(turn);
    case 'more':
      return showMoreResults(turn);
    case 'widen':
      return widenSearch(turn);
    case 'retry':
      return retrySearch(turn);
    case 'refuse':
      return refuseCommand(turn, command.message);
    case 'cancel':
      return null;
  }
}

async function callResult(turn: Turn, { place }: RankedResult): Promise<Reply | null> {
  if (place.phone === null) {
    return refuseCommand(turn, `There is no phone number for ${place.name}.`);
  }
  await callPlace(turn, place);
  return null;
}

/** Detail has the Directions button, for a user who does not hear the question. */
function confirmDirections(turn: Turn, result: RankedResult): Reply {
  turn.presenter.showDetail(result);
  return createConfirmationReply(result);
}

function showDetails(turn: Turn, result: RankedResult): Reply {
  turn.presenter.showDetail(result);
  return createDetailsReply(result, new Date(), getTurnFormat(turn));
}

function readResults(turn: Turn): Reply {
  const session = turn.getSettledSession();
  return session.status === 'idle'
    ? refuseCommand(turn, NO_RESULTS_MESSAGE)
    : describeOutcome(turn, session);
}

/** Repeats the details if the last reply was about one of several results. */
function repeatReply(turn: Turn): Reply {
  const result = getCommandResult(turn.getState().offeredCommand);
  return result && getSessionResults(turn.getSettledSession()).length > 1
    ? showDetails(turn, result)
    : readResults(turn);
}

function showList(turn: Turn): Reply | null {
  if (turn.getSettledSession().status === 'idle') {
    return refuseCommand(turn, NO_RESULTS_MESSAGE);
  }
  turn.presenter.showList();
  return null;
}

function showMoreResults(turn: Turn): Reply {
  const session = turn.getSettledSession();
  if (session.status !== 'results' || session.remainingCandidates.length === 0) {
    const message = 'search' in session ? 'There are no more matches.' : NO_RESULTS_MESSAGE;
    return refuseCommand(turn, message);
  }
  turn.presenter.showSearch();
  return showOutcome(turn, createResultsPage(session.search, session.remainingCandidates));
}

async function widenSearch(turn: Turn): Promise<Reply> {
  const session = turn.getSettledSession();
  if (!('search' in session)) {
    return refuseCommand(turn, NO_RESULTS_MESSAGE);
  }
  return canWidenSearch(session.search)
    ? repeatSearch(turn, widenRequest(session.search))
    : refuseCommand(turn, 'This is already the widest search.');
}

async function retrySearch(turn: Turn): Promise<Reply> {
  const request = getSessionRequest(turn.getSettledSession());
  return request ? repeatSearch(turn, request) : refuseCommand(turn, NO_RESULTS_MESSAGE);
}

/** States `message`, and repeats the question about the search that is still displayed. */
function refuseCommand(turn: Turn, message: string): Reply {
  const session = turn.getSettledSession();
  const notice = showNotice(turn, message);
  return 'search' in session ? { ...describeOutcome(turn, session), ...notice } : notice;
}
