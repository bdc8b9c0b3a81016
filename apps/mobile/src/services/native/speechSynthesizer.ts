import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from '../types';
import { getSpeechLanguage } from './deviceLocale';
import { extendScreenTimeout } from './screenTimeout';

/** Normal speed. The library defaults to 0.5 on both platforms, which is half speed on Android. */
const SPEECH_RATE = Platform.OS === 'ios' ? 0.5 : 1;

// An interrupted or crashed engine sends no terminal event. Speech takes about 70 ms a character.
const BASE_TIMEOUT_MS = 5_000;
const TIMEOUT_PER_CHARACTER_MS = 150;
const STOP_TIMEOUT_MS = 500;

type Outcome = Awaited<ReturnType<SpeechSynthesizer['speakText']>>;

interface Utterance {
  outcome: Promise<Outcome>;
  /** False once the utterance has ended or `stop` has been called. */
  isActive(): boolean;
  stop(): void;
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let lastUtterance: Utterance | undefined;

  // The engine ignores a stop that arrives before its audio starts.
  Speech.onStart(() => {
    if (!lastUtterance?.isActive()) {
      stopEngine();
    }
  });

  return {
    speakText(text) {
      extendScreenTimeout();
      lastUtterance?.stop();
      lastUtterance = startUtterance(text);
      return lastUtterance.outcome;
    },
    async stopSpeaking() {
      lastUtterance?.stop();
      await lastUtterance?.outcome;
    },
  };
}

function startUtterance(text: string): Utterance {
  let isActive = true;
  let resolveOutcome: (outcome: Outcome) => void;
  const engineOutcome = new Promise<Outcome>(resolve => {
    resolveOutcome = resolve;
  });

  // `ducking` lowers other audio, and on iOS plays through the loudspeaker even in silent mode.
  const options = { language: getSpeechLanguage(), rate: SPEECH_RATE, ducking: true };
  const utteranceId = Speech.speak(text, options).catch(() => resolveOutcome('failed'));

  // A terminal event can arrive before `speak` has resolved with the id.
  const createHandler = (eventOutcome: Outcome) => async (event: EventProps) => {
    if (event.id === (await utteranceId)) {
      resolveOutcome(eventOutcome);
    }
  };
  const subscriptions = [
    Speech.onFinish(createHandler('finished')),
    Speech.onStopped(createHandler('stopped')),
    Speech.onError(createHandler('failed')),
  ];

  let timer = setTimeout(() => {
    stopEngine();
    resolveOutcome('failed');
  }, BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);

  return {
    outcome: engineOutcome
      // iOS 15 and newer report a stopped utterance as finished.
      .then(outcome => (isActive ? outcome : 'stopped'))
      .finally(() => {
        isActive = false;
        clearTimeout(timer);
        subscriptions.forEach(subscription => subscription.remove());
      }),
    isActive: () => isActive,
    stop() {
      if (isActive) {
        isActive = false;
        stopEngine();
        clearTimeout(timer);
        timer = setTimeout(() => resolveOutcome('stopped'), STOP_TIMEOUT_MS);
      }
    },
  };
}

function stopEngine() {
  // `stop` rejects only when the engine failed to initialize, and then nothing is playing.
  Speech.stop().catch(() => {});
}
