import { createEmitter } from '../../src/services/emitter';
import type { Transcriber, TranscriptionResult } from '../../src/services/types';

const WORD_INTERVAL_MS = 280;
const LEVEL_INTERVAL_MS = 70;
const SILENCE_LEVEL = 0.04;

/** Returns a transcriber that hears the result of `takePhrase`, word by word, on every start. */
export function createScriptedTranscriber(takePhrase: () => string): Transcriber {
  const levelEmitter = createEmitter<number>();
  const partialEmitter = createEmitter<string>();
  const resultEmitter = createEmitter<TranscriptionResult>();
  let timers: number[] = [];
  let remainingWords: string[] = [];
  let transcript = '';

  function emitNextWord(): void {
    const word = remainingWords.shift();
    if (word) {
      transcript = `${transcript} ${word}`.trim();
      partialEmitter.emit(transcript);
    }
  }

  function emitLevel(): void {
    const level = remainingWords.length > 0 ? 0.35 + Math.random() * 0.65 : SILENCE_LEVEL;
    levelEmitter.emit(level);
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
      resultEmitter.emit({ status: 'completed', transcript });
    },
    async release() {
      clearTimers();
    },
    onLevel: levelEmitter.subscribe,
    onPartial: partialEmitter.subscribe,
    onResult: resultEmitter.subscribe,
  };
}
