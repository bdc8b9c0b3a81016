import { createEmitter } from '../src/services/emitter';
import type { SpeechSynthesizer, Transcriber, TranscriptionResult } from '../src/services/types';

/** The duration of every text that the fake synthesizer speaks. */
export const SPEECH_DURATION_MS = 10_000;

/** `stop` delivers the last partial text as the result. Replace its implementation to omit that. */
export function createFakeTranscriber() {
  const levels = createEmitter<number>();
  const partials = createEmitter<string>();
  const results = createEmitter<TranscriptionResult>();
  let isAcquired = false;
  let transcript = '';

  const transcriber = {
    start: jest.fn(async () => {
      isAcquired = true;
      transcript = '';
    }),
    stop: jest.fn(async () => results.emit({ status: 'completed', transcript })),
    release: jest.fn(async () => {
      isAcquired = false;
    }),
    onLevel: levels.subscribe,
    onPartial: partials.subscribe,
    onResult: results.subscribe,
  } satisfies Transcriber;

  return {
    ...transcriber,
    /** True from `start` until `release`. */
    isAcquired: () => isAcquired,
    getListenerCount: results.getListenerCount,
    emitLevel: levels.emit,
    emitResult: results.emit,
    emitPartial(text: string) {
      transcript = text;
      partials.emit(text);
    },
  };
}

export function createFakeSynthesizer() {
  type Ending = Awaited<ReturnType<SpeechSynthesizer['speakText']>>;
  let endSpeech: ((ending: Ending) => void) | null = null;

  const synthesizer = {
    speakText: jest.fn(
      (_text: string) =>
        new Promise<Ending>(resolve => {
          const timer = setTimeout(() => endSpeech?.('finished'), SPEECH_DURATION_MS);
          endSpeech = ending => {
            clearTimeout(timer);
            endSpeech = null;
            resolve(ending);
          };
        }),
    ),
    stopSpeaking: jest.fn(async () => endSpeech?.('stopped')),
  } satisfies SpeechSynthesizer;

  return { ...synthesizer, isSpeaking: () => endSpeech !== null };
}
