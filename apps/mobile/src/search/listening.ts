import type { Transcriber, TranscriptionResult } from '../services/types';
import { createTimer, rejectOnAbort, rejectOnTimeout } from './cancellation';

export const SILENCE_TIMEOUT_MS = 1500;
/** Longer than the silence timeout, because a car's microphone can take two seconds to open. */
export const FIRST_WORD_TIMEOUT_MS = 5000;
const MAX_LISTENING_MS = 15_000;
/** For a recognizer that does not start, or that sends no text at all. */
const TRANSCRIPTION_TIMEOUT_MS = 8000;
/** For a recognizer that has sent partial text, which then counts as its result. */
export const FINAL_RESULT_TIMEOUT_MS = 800;
const RELEASE_TIMEOUT_MS = 2000;

export type Utterance = TranscriptionResult | { status: 'timeout' };

export interface RecordingCallbacks {
  /** The text has changed, which can also happen after `onStop`. */
  onPartial(transcript: string): void;
  /** Listening has ended, and the recognizer's result is pending. */
  onStop(): void;
}

interface RecordingOptions extends RecordingCallbacks {
  /** Discards the utterance. */
  signal: AbortSignal;
  /** Ends listening early and keeps the utterance. */
  stopSignal: AbortSignal;
}

/** Listens for one utterance. The caller releases the recognizer afterward. */
export async function recordUtterance(
  transcriber: Transcriber,
  { signal, stopSignal, ...callbacks }: RecordingOptions,
): Promise<Utterance> {
  if (stopSignal.aborted) {
    return { status: 'completed', transcript: '' };
  }
  const recording = startRecording(transcriber, callbacks);
  stopSignal.addEventListener('abort', recording.stopListening);
  signal.addEventListener('abort', recording.dispose);
  try {
    return await rejectOnAbort(recording.utterance, signal);
  } finally {
    signal.removeEventListener('abort', recording.dispose);
    recording.dispose();
  }
}

/** Never rejects: a recognizer that failed to release reports its fault at the next start. */
export function releaseRecognizer(transcriber: Transcriber): Promise<void> {
  return rejectOnTimeout(transcriber.release(), RELEASE_TIMEOUT_MS).catch(() => {});
}

function startRecording(transcriber: Transcriber, { onPartial, onStop }: RecordingCallbacks) {
  const phaseTimer = createTimer();
  const maxDurationTimer = createTimer();
  let isListening = true;
  let partialTranscript = '';
  let finish: (utterance: Utterance) => void;
  const utterance = new Promise<Utterance>(resolve => (finish = resolve));

  function handleStart() {
    if (!isListening) {
      return;
    }
    maxDurationTimer.start(MAX_LISTENING_MS, stopListening);
    if (partialTranscript === '') {
      phaseTimer.start(FIRST_WORD_TIMEOUT_MS, stopListening);
    }
  }

  function handlePartial(text: string) {
    // Recognizers repeat or clear their text during silence.
    const transcript = text.trim();
    if (transcript === '' || transcript === partialTranscript) {
      return;
    }
    partialTranscript = transcript;
    if (isListening) {
      phaseTimer.start(SILENCE_TIMEOUT_MS, stopListening);
    } else {
      startResultTimer();
    }
    onPartial(transcript);
  }

  function handleResult(result: Utterance) {
    if (result.status === 'interrupted') {
      finish(result);
      return;
    }
    const finalTranscript = result.status === 'completed' ? result.transcript.trim() : '';
    const transcript = finalTranscript || partialTranscript;
    const isCompleted = transcript !== '' || result.status === 'completed';
    finish(isCompleted ? { status: 'completed', transcript } : result);
  }

  function startResultTimer() {
    const timeoutMs = partialTranscript === '' ? TRANSCRIPTION_TIMEOUT_MS : FINAL_RESULT_TIMEOUT_MS;
    phaseTimer.start(timeoutMs, () => handleResult({ status: 'timeout' }));
  }

  function stopListening() {
    if (isListening) {
      isListening = false;
      startResultTimer();
      onStop();
      transcriber.stop().catch(() => handleResult({ status: 'failed' }));
    }
  }

  function dispose() {
    isListening = false;
    phaseTimer.cancel();
    maxDurationTimer.cancel();
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  const subscriptions = [transcriber.onPartial(handlePartial), transcriber.onResult(handleResult)];
  startResultTimer();
  transcriber.start().then(handleStart, () => handleResult({ status: 'unavailable' }));
  return { utterance, stopListening, dispose };
}
