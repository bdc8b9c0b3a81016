import type { SpeechSynthesizer } from '../../src/services/types';
import { previewStore } from '../previewStore';
import { createScriptedTranscriber } from './scriptedTranscriber';

/** Heard in turn when no phrase is queued, so that every tap on the waveform has a result. */
const EXAMPLE_PHRASES = [
  'good ramen nearby',
  'cheap Thai food open late',
  'coffee with a drive-thru',
  'pizza with a patio',
  'vegan tacos',
];

/** Listening that starts this soon after a spoken reply was started by the app, not by a tap. */
const AUTOMATIC_LISTENING_WINDOW_MS = 1000;

let exampleIndex = 0;
let speechFinishedAt = 0;
let stopCurrentSpeech: (() => void) | undefined;

function takePhrase(): string {
  const [queuedPhrase, ...laterPhrases] = previewStore.getState().queuedPhrases;
  if (queuedPhrase !== undefined) {
    previewStore.setState({ queuedPhrases: laterPhrases });
    return queuedPhrase;
  }
  if (Date.now() - speechFinishedAt < AUTOMATIC_LISTENING_WINDOW_MS) {
    return '';
  }
  return EXAMPLE_PHRASES[exampleIndex++ % EXAMPLE_PHRASES.length] ?? '';
}

export const transcriber = createScriptedTranscriber(takePhrase);

export const speechSynthesizer: SpeechSynthesizer = {
  speakText(text) {
    previewStore.setState(state => ({ spokenTexts: [...state.spokenTexts, text] }));
    return new Promise(resolve => {
      const timer = window.setTimeout(() => {
        speechFinishedAt = Date.now();
        resolve('finished');
      }, previewStore.getState().speechDurationMs);
      stopCurrentSpeech = () => {
        window.clearTimeout(timer);
        resolve('stopped');
      };
    });
  },
  async stopSpeaking() {
    stopCurrentSpeech?.();
  },
};
