import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
  type SpeechVolumeChangeEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { createEmitter } from '../emitter';
import type { Transcriber, TranscriptionResult } from '../types';
import { getSpeechLanguage } from './deviceLocale';
import { ANDROID_ERROR_CLIENT, classifyRecognizerError } from './recognizerErrors';
import { extendScreenTimeout } from './screenTimeout';

/** The volume of loud speech. The iOS scale goes up to 10, but 5 is already -12 dBFS. */
const FULL_VOLUME = Platform.OS === 'ios' ? 5 : 10;

interface Utterance {
  /** The latest hypothesis. */
  transcript: string;
  isStopRequested: boolean;
}

/** Adapts the system recognizer. The library is a singleton, so the app creates one instance. */
export class VoiceTranscriber implements Transcriber {
  private readonly levelEmitter = createEmitter<number>();
  private readonly partialEmitter = createEmitter<string>();
  private readonly resultEmitter = createEmitter<TranscriptionResult>();
  /** Null from the result or `release` until the next `start`. Events are dropped meanwhile. */
  private utterance: Utterance | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  readonly onLevel = this.levelEmitter.subscribe;
  readonly onPartial = this.partialEmitter.subscribe;
  readonly onResult = this.resultEmitter.subscribe;

  start() {
    extendScreenTimeout();
    const utterance = { transcript: '', isStopRequested: false };
    this.utterance = utterance;
    return this.enqueueOperation(async () => {
      // The library keeps the previous handlers until `destroy`.
      await Voice.destroy();
      // On iOS, `isAvailable` would prompt for permission.
      if (Platform.OS === 'android' && !(await Voice.isAvailable())) {
        throw new Error('No speech recognition service is installed');
      }
      this.bindHandlers(utterance);
      await Voice.start(getSpeechLanguage(), { REQUEST_PERMISSIONS_AUTO: false });
    });
  }

  stop() {
    if (this.utterance) {
      this.utterance.isStopRequested = true;
    }
    return this.enqueueOperation(() => Voice.stop());
  }

  release() {
    this.utterance = null;
    return this.enqueueOperation(() => Voice.destroy());
  }

  /** Serializes native calls: a `destroy` that overtook a `start` would leave the microphone open. */
  private async enqueueOperation(operation: () => Promise<unknown>) {
    this.lastOperation = this.lastOperation.then(operation, operation);
    await this.lastOperation;
  }

  private bindHandlers(utterance: Utterance) {
    const guardHandler =
      <Event>(handler: (event: Event) => void) =>
      (event: Event) => {
        if (this.utterance === utterance) {
          handler(event);
        }
      };

    Voice.onSpeechVolumeChanged = guardHandler(event => this.emitLevel(event));
    Voice.onSpeechError = guardHandler(event => this.handleError(utterance, event));
    if (Platform.OS === 'ios') {
      // iOS sends every hypothesis as a result, and the end event last.
      Voice.onSpeechResults = guardHandler(event => this.emitPartial(utterance, event));
      Voice.onSpeechEnd = guardHandler(() => this.emitTranscript(utterance.transcript));
    } else {
      // Android sends one result, and the end event before it.
      Voice.onSpeechPartialResults = guardHandler(event => this.emitPartial(utterance, event));
      Voice.onSpeechResults = guardHandler(event => this.emitTranscript(getBestHypothesis(event)));
    }
  }

  private handleError(utterance: Utterance, event: SpeechErrorEvent) {
    if (utterance.isStopRequested && event.error?.code === ANDROID_ERROR_CLIENT) {
      return;
    }
    const kind = classifyRecognizerError(event);
    if (kind === 'no_speech') {
      this.emitTranscript(utterance.transcript);
    } else {
      this.emitResult({ status: kind });
    }
  }

  private emitLevel({ value = 0 }: SpeechVolumeChangeEvent) {
    const level = Math.min(Math.max(value / FULL_VOLUME, 0), 1);
    this.levelEmitter.emit(level);
  }

  private emitPartial(utterance: Utterance, event: SpeechResultsEvent) {
    utterance.transcript = getBestHypothesis(event);
    this.partialEmitter.emit(utterance.transcript);
  }

  private emitTranscript(transcript: string) {
    this.emitResult({ status: 'completed', transcript });
  }

  private emitResult(result: TranscriptionResult) {
    this.utterance = null;
    this.resultEmitter.emit(result);
  }
}

function getBestHypothesis({ value }: SpeechResultsEvent): string {
  return value?.[0] ?? '';
}
