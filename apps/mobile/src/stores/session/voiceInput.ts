import { throwIfAborted } from '../../search/cancellation';
import type { RecordingCallbacks, Utterance } from '../../search/listening';
import { createPrefetcher, type Prefetcher } from '../../search/prefetch';
import type { Reply } from '../../search/replies';
import { selectVoiceAvailability } from '../deviceStore';
import {
  getSessionRequest,
  isVoiceInputSession,
  type SettledSession,
  type VoiceInputSession,
} from '../sessionTypes';
import { showNotice, startSearch } from './searching';
import { handleTranscript, isSearchTranscript, showVoiceError } from './transcriptHandler';
import type { Turn } from './turns';

/** Listens after a tap or a deep link, and handles what the user says. */
export async function listenForRequest(turn: Turn): Promise<Reply | null> {
  turn.location.refreshPosition();
  const prefetcher = createTurnPrefetcher(turn);
  const utterance = await recordUtterance(turn, { onPartial: prefetcher.updateTranscript });
  if (utterance.status !== 'completed' || utterance.transcript === '') {
    return showRecognitionFailure(turn, utterance);
  }
  const search = prefetcher.claimSearch(utterance.transcript);
  return handleTranscript(turn, utterance.transcript, 'voice', search);
}

/** Listens once after a question. Silence and failures end the conversation quietly. */
export async function listenForAnswer(turn: Turn): Promise<Reply | null> {
  let hasSpeech = false;
  const utterance = await recordUtterance(turn, {
    onPartial: () => (hasSpeech = true),
    onStop() {
      if (!hasSpeech) {
        turn.setState({ session: turn.getSettledSession() });
      }
    },
  });
  return utterance.status === 'completed' && utterance.transcript !== ''
    ? handleTranscript(turn, utterance.transcript, 'answer')
    : null;
}

export function showVoiceUnavailable(turn: Turn): Reply {
  const isDenied = selectVoiceAvailability(turn.device.getState()) === 'denied';
  const problem = isDenied ? 'needs your permission' : 'isn’t available right now';
  return showNotice(turn, `Voice search ${problem}. You can type instead.`);
}

/** Records an utterance and mirrors its progress in the session. */
async function recordUtterance(
  turn: Turn,
  callbacks: Partial<RecordingCallbacks>,
): Promise<Utterance> {
  const previous = getSessionBeforeListening(turn);
  turn.setState({ session: { status: 'listening', partialTranscript: '', previous } });
  const utterance = await turn.audio.recordUtterance(turn.signal, {
    onPartial(partialTranscript) {
      updateVoiceInput(turn, { partialTranscript });
      callbacks.onPartial?.(partialTranscript);
    },
    onStop() {
      updateVoiceInput(turn, { status: 'transcribing' });
      callbacks.onStop?.();
    },
  });
  throwIfAborted(turn.signal);
  return utterance;
}

function updateVoiceInput(turn: Turn, changes: Partial<VoiceInputSession>): void {
  const { session } = turn.getState();
  if (isVoiceInputSession(session)) {
    turn.setState({ session: { ...session, ...changes } });
  }
}

/** Listening again dismisses an earlier voice error. */
function getSessionBeforeListening(turn: Turn): SettledSession {
  const session = turn.getSettledSession();
  return getSessionRequest(session) === null ? { status: 'idle' } : session;
}

async function showRecognitionFailure(turn: Turn, { status }: Utterance): Promise<Reply | null> {
  switch (status) {
    case 'interrupted':
      return null;
    case 'completed':
      return showVoiceError(turn, 'no_speech');
    case 'timeout':
      return showVoiceError(turn, 'transcription_timeout');
    case 'failed':
      return showVoiceError(turn, 'transcription_failed');
    case 'permission_denied':
    case 'unavailable':
      await turn.device.disableRecognizer();
      return showVoiceUnavailable(turn);
  }
}

function createTurnPrefetcher(turn: Turn): Prefetcher {
  const prefetcher = createPrefetcher((transcript, signal) =>
    turn.location.canResolveOriginSilently() && isSearchTranscript(turn, transcript)
      ? startSearch(turn, transcript, signal)
      : null,
  );
  turn.signal.addEventListener('abort', prefetcher.discardSearch);
  return prefetcher;
}
