import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from '../types';
import { getSpeechLanguage } from './deviceLocale';

/** Normal speed. The library defaults to 0.5 on both platforms, which is half speed on Android. */
const SPEECH_RATE = Platform.OS === 'ios' ? 0.5 : 1;

// An interrupted or crashed engine sends no terminal event. Speech takes about 70 ms a character.
const BASE_TIMEOUT_MS = 5_000;
const TIMEOUT_PER_CHARACTER_MS = 150;
const STOP_TIMEOUT_MS = 500;

type Outcome = Awaited<ReturnType<SpeechSynthesizer['speakText']>>;

interface Utterance {
  outcome: Promise<Outcome>;
  stop(): void;
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let lastUtterance: Utterance | undefined;
  let isSpeechExpected = false;

  // The engine ignores a stop that arrives before its audio starts.
  Speech.onStart(() => {
    if (!isSpeechExpected) {
      stopEngine();
    }
  });

  return {
    async speakText(text) {
      lastUtterance?.stop();
      const utterance = startUtterance(text);
      lastUtterance = utterance;
      isSpeechExpected = true;
      const outcome = await utterance.outcome;
      if (lastUtterance === utterance) {
        lastUtterance = undefined;
        isSpeechExpected = false;
      }
      return outcome;
    },
    async stopSpeaking() {
      isSpeechExpected = false;
      lastUtterance?.stop();
      await lastUtterance?.outcome;
    },
  };
}

function startUtterance(text: string): Utterance {
  let resolveOutcome: (outcome: Outcome) => void;
  const outcome = new Promise<Outcome>(resolve => {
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
    outcome: outcome.finally(() => {
      clearTimeout(timer);
      subscriptions.forEach(subscription => subscription.remove());
    }),
    stop() {
      stopEngine();
      clearTimeout(timer);
      timer = setTimeout(() => resolveOutcome('stopped'), STOP_TIMEOUT_MS);
    },
  };
}

function stopEngine() {
  // `stop` rejects only when the engine failed to initialize, and then nothing is playing.
  Speech.stop().catch(() => {});
}
