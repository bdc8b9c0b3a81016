import type { Transcriber, TranscriptionResult, Unsubscribe } from '../../src/services/types';

const WORD_INTERVAL_MS = 280;
const LEVEL_INTERVAL_MS = 70;
const SILENCE_LEVEL = 0.04;

type Listeners<Value> = Set<(value: Value) => void>;

function addListener<Value>(
  listeners: Listeners<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns a transcriber that hears the result of `takePhrase`, word by word, on every start. */
export function createScriptedTranscriber(takePhrase: () => string): Transcriber {
  const levelListeners: Listeners<number> = new Set();
  const partialListeners: Listeners<string> = new Set();
  const resultListeners: Listeners<TranscriptionResult> = new Set();
  let timers: number[] = [];
  let remainingWords: string[] = [];
  let transcript = '';

  function emitNextWord(): void {
    const word = remainingWords.shift();
    if (word) {
      transcript = `${transcript} ${word}`.trim();
      partialListeners.forEach(listener => listener(transcript));
    }
  }

  function emitLevel(): void {
    const level = remainingWords.length > 0 ? 0.35 + Math.random() * 0.65 : SILENCE_LEVEL;
    levelListeners.forEach(listener => listener(level));
  }

  function clearTimers(): void {
    timers.forEach(timer => window.clearInterval(timer));
  }

  return {
    async start() {
      remainingWords = takePhrase().split(' ').filter(Boolean);
      transcript = '';
      timers = [
        window.setInterval(emitNextWord, WORD_INTERVAL_MS),
        window.setInterval(emitLevel, LEVEL_INTERVAL_MS),
      ];
    },
    async stop() {
      clearTimers();
      resultListeners.forEach(listener => listener({ status: 'completed', transcript }));
    },
    async release() {
      clearTimers();
    },
    onLevel: listener => addListener(levelListeners, listener),
    onPartial: listener => addListener(partialListeners, listener),
    onResult: listener => addListener(resultListeners, listener),
  };
}
