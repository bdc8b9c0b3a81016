import { throwIfAborted, tryWithTimeout } from '../../search/cancellation';
import { OFFLINE_MESSAGE } from '../../search/messages';
import type { Reply } from '../../search/replies';
import { compactTexts } from '../../search/text';
import { selectVoiceAvailability, VOICE_PERMISSIONS } from '../deviceStore';
import { showNotice } from './searching';
import type { Turn } from './turns';
import { listenForAnswer, listenForRequest, showVoiceUnavailable } from './voiceInput';

/** Siri or a permission dialog covers the app briefly. Listening never starts later than this. */
const FOREGROUND_TIMEOUT_MS = 10_000;

/** Listens, replies aloud, and listens again for as long as each reply ends in a question. */
export async function runConversation(turn: Turn): Promise<void> {
  await turn.device.requestPermissions(VOICE_PERMISSIONS);
  if (!(await waitForForeground(turn))) {
    return;
  }
  turn.setState({ isMuted: false });
  let reply = showListeningUnavailable(turn) ?? (await listenForRequest(turn));
  while (await speakReply(turn, reply)) {
    reply = await listenForAnswer(turn);
  }
}

/** Delivers the reply to a tap or to typed text, which only a screen reader speaks. */
export function announceReply(turn: Turn, reply: Reply | null): void {
  turn.setState({ session: turn.getSettledSession(), offeredCommand: null });
  if (reply) {
    turn.audio.announceText(reply.statement);
  }
}

/** Delivers the reply to speech. Resolves to true when the app should listen for an answer. */
async function speakReply(turn: Turn, reply: Reply | null): Promise<boolean> {
  const { audio, settings, device, services } = turn;
  const canSpeak =
    settings.getState().isReadAloudEnabled &&
    !(await audio.isScreenReaderEnabled()) &&
    services.lifecycle.isActive() &&
    !turn.getState().isMuted;
  if (!reply || !canSpeak) {
    announceReply(turn, reply);
    return false;
  }
  const question = device.getState().isOnline ? reply.question : undefined;
  turn.setState({
    session: turn.getSettledSession(),
    offeredCommand: reply.offeredCommand ?? null,
    isSpeaking: true,
  });
  const text = compactTexts([reply.statement, question]).join(' ');
  const isFinished = await audio.speakText(text, turn.signal);
  turn.setState({ isSpeaking: false });
  return isFinished && question !== undefined;
}

/** Returns null when listening can start. */
function showListeningUnavailable(turn: Turn): Reply | null {
  const device = turn.device.getState();
  if (!device.isOnline) {
    return showNotice(turn, OFFLINE_MESSAGE);
  }
  return selectVoiceAvailability(device) === 'available' ? null : showVoiceUnavailable(turn);
}

async function waitForForeground({ services: { lifecycle }, signal }: Turn): Promise<boolean> {
  const waitForChange = (waitSignal: AbortSignal) =>
    new Promise<void>(resolve => {
      const unsubscribe = lifecycle.onChange(isActive => isActive && resolve());
      waitSignal.addEventListener('abort', unsubscribe);
    });
  if (!lifecycle.isActive()) {
    await tryWithTimeout(FOREGROUND_TIMEOUT_MS, signal, waitForChange);
  }
  throwIfAborted(signal);
  return lifecycle.isActive();
}
