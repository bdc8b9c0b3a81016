import type { SpeechErrorEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { TranscriptionFailure } from '../types';

type RecognizerErrorKind = TranscriptionFailure | 'no_speech';

/** Android also reports this for a `stop` that arrives while it is already preparing the result. */
export const ANDROID_ERROR_CLIENT = '5';

/** The patch in `patches/` sends this code on both platforms. */
const ERROR_INTERRUPTED = 'interrupted';

/** The keys are constants of android.speech.SpeechRecognizer. */
const ANDROID_ERROR_KINDS: Record<string, RecognizerErrorKind> = {
  6: 'no_speech', // ERROR_SPEECH_TIMEOUT
  7: 'no_speech', // ERROR_NO_MATCH
  9: 'permission_denied', // ERROR_INSUFFICIENT_PERMISSIONS
  12: 'unavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
  13: 'unavailable', // ERROR_LANGUAGE_UNAVAILABLE
};

/** On iOS, the system's error code is only a prefix of the message: "1110/No speech detected". */
const IOS_ERROR_KINDS: { pattern: RegExp; kind: RecognizerErrorKind }[] = [
  { pattern: /^(1110\/|203\/Retry)/, kind: 'no_speech' },
  // The request was cancelled, as when it is stopped before any audio arrives.
  { pattern: /^(216|301)\//, kind: 'no_speech' },
  // The language assets are missing, or dictation is disabled.
  { pattern: /^(102|201)\//, kind: 'unavailable' },
  { pattern: /^1700\/|denied|restricted|authorized/, kind: 'permission_denied' },
];

export function classifyRecognizerError({ error }: SpeechErrorEvent): RecognizerErrorKind {
  const { code = '', message = '' } = error ?? {};
  if (code === ERROR_INTERRUPTED) {
    return 'interrupted';
  }
  const kind =
    Platform.OS === 'ios'
      ? IOS_ERROR_KINDS.find(({ pattern }) => pattern.test(message))?.kind
      : ANDROID_ERROR_KINDS[code];
  return kind ?? 'failed';
}
