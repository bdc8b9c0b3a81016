import { throwIfAborted } from '../../search/cancellation';
import {
  getIntentCommand,
  parseCommand,
  parsePossibleChoice,
  type CommandContext,
  type InputSource,
} from '../../search/commands';
import { MAX_TRANSCRIPT_LENGTH } from '../../search/interpretation';
import { describeError } from '../../search/messages';
import type { StartedSearch } from '../../search/prefetch';
import type { Reply } from '../../search/replies';
import type { VoiceErrorKind } from '../../search/types';
import { getSessionRequest, getSessionResults, isExpiredSession } from '../sessionTypes';
import { runCommand } from './commandHandlers';
import { showNotice, showOutcome, showProgress, startSearch } from './searching';
import type { Turn } from './turns';

/** Runs the command or the search in `transcript`. Returns null when no reply is due. */
export async function handleTranscript(
  turn: Turn,
  transcript: string,
  source: InputSource,
  prefetchedSearch: StartedSearch | null = null,
): Promise<Reply | null> {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
    return showNotice(turn, `That’s too long. Keep it under ${MAX_TRANSCRIPT_LENGTH} characters.`);
  }
  const command = parseCommand(transcript, getCommandContext(turn, source));
  if (command) {
    return runCommand(turn, command);
  }
  const search = prefetchedSearch ?? startSearch(turn, transcript, turn.signal);
  return handleSearch(turn, transcript, source, search);
}

/** True when `transcript` can only lead to a search, and not to a command. */
export function isSearchTranscript(turn: Turn, transcript: string): boolean {
  const context = getCommandContext(turn, 'voice');
  return !parseCommand(transcript, context) && !parsePossibleChoice(transcript, context);
}

/** A voice error never replaces a search on screen: it is then a toast. */
export function showVoiceError(turn: Turn, errorKind: VoiceErrorKind): Reply {
  return getSessionRequest(turn.getSettledSession()) === null
    ? showOutcome(turn, { status: 'error', errorKind, request: null, origin: null })
    : showNotice(turn, describeError(errorKind).title);
}

async function handleSearch(
  turn: Turn,
  transcript: string,
  source: InputSource,
  search: StartedSearch,
): Promise<Reply | null> {
  const context = getCommandContext(turn, source);
  const possibleChoice = parsePossibleChoice(transcript, context);
  // The results stay on screen until the server has confirmed that this is a search.
  if (source !== 'answer' && !possibleChoice) {
    showProgress(turn, 'interpreting', transcript);
  }
  const { request, hasKnownTerms } = await search.interpretation;
  throwIfAborted(turn.signal);

  const command =
    possibleChoice && !hasKnownTerms ? possibleChoice : getIntentCommand(request.intent, context);
  if (command) {
    return runCommand(turn, command);
  }
  if (source === 'answer' && !hasKnownTerms) {
    // Without an interpretation, a request cannot be told from background speech.
    return request.isFallback ? showVoiceError(turn, 'no_speech') : null;
  }
  if (request.intent.command !== 'search') {
    return showVoiceError(turn, 'no_speech');
  }
  showProgress(turn, 'searching', transcript);
  return showOutcome(turn, await search.getOutcome());
}

function getCommandContext(turn: Turn, source: InputSource): CommandContext {
  const session = turn.getSettledSession();
  return {
    source,
    results: getSessionResults(session),
    areResultsExpired: isExpiredSession(session),
    offeredCommand: turn.getState().offeredCommand,
  };
}
