import { rejectOnAbort, throwIfAborted } from '../../search/cancellation';
import {
  recordUtterance,
  releaseRecognizer,
  type RecordingCallbacks,
  type Utterance,
} from '../../search/listening';
import type { Services } from '../../services/types';
import { createTaskQueue } from '../taskQueue';

/** Gives the recognizer, the synthesizer and the screen reader the audio one at a time. */
export interface AudioChannel {
  recordUtterance(signal: AbortSignal, callbacks: RecordingCallbacks): Promise<Utterance>;
  /** Ends the latest recording early and keeps its utterance. */
  stopRecording(): void;
  /** True until the recognizer's result arrives, which can be after the session has settled. */
  isRecording(): boolean;
  /** Resolves to true when all of `text` was spoken. */
  speakText(text: string, signal: AbortSignal): Promise<boolean>;
  /** Has no effect without a screen reader. */
  announceText(text: string): void;
  isScreenReaderEnabled(): Promise<boolean>;
}

export function createAudioChannel(services: Services): AudioChannel {
  const { transcriber, speechSynthesizer, screenReader, haptics } = services;
  const enqueueTask = createTaskQueue();
  let stopController = new AbortController();
  let recordingCount = 0;
  const isScreenReaderEnabled = () => screenReader.isEnabled().catch(() => false);

  return {
    recordUtterance(signal, callbacks) {
      stopController = new AbortController();
      const options = { ...callbacks, signal, stopSignal: stopController.signal };
      recordingCount += 1;
      const utterance = enqueueTask(async () => {
        throwIfAborted(signal);
        // iOS suppresses haptics once recording has started.
        haptics.playTap();
        return recordUtterance(transcriber, options);
      });
      enqueueTask(() => releaseRecognizer(transcriber));
      return utterance.finally(() => (recordingCount -= 1));
    },
    stopRecording: () => stopController.abort(),
    isRecording: () => recordingCount > 0,
    speakText: (text, signal) =>
      enqueueTask(async () => {
        throwIfAborted(signal);
        try {
          return (await rejectOnAbort(speechSynthesizer.speakText(text), signal)) === 'finished';
        } catch (error) {
          await speechSynthesizer.stopSpeaking();
          throw error;
        }
      }),
    announceText(text) {
      enqueueTask(async () => {
        if (await isScreenReaderEnabled()) {
          screenReader.announceText(text);
        }
      });
    },
    isScreenReaderEnabled,
  };
}
