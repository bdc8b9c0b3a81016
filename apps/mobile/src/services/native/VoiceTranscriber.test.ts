import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { recordUtterance } from '../../search/listening';
import { extendScreenTimeout } from './screenTimeout';
import { VoiceTranscriber } from './VoiceTranscriber';

// The library's JavaScript runs unchanged, on top of a mock of its native module.
jest.mock('@react-native-voice/voice', () => {
  const methodNames = ['startSpeech', 'stopSpeech', 'destroySpeech', 'isSpeechAvailable'];
  jest.requireActual('react-native').NativeModules.Voice = Object.fromEntries(
    [...methodNames, 'addListener', 'removeListeners'].map(name => [name, jest.fn()]),
  );
  return jest.requireActual('@react-native-voice/voice');
});
jest.mock('./deviceLocale', () => ({ getSpeechLanguage: () => 'en-GB' }));
jest.mock('./screenTimeout', () => ({ extendScreenTimeout: jest.fn() }));

type AvailabilityCallback = (isAvailable: boolean) => void;

const nativeModule = NativeModules.Voice;
const onLevel = jest.fn();
const onPartial = jest.fn();
const onResult = jest.fn();
let transcriber: VoiceTranscriber;

function invokeCallback(...callArguments: unknown[]) {
  (callArguments.at(-1) as (error: false) => void)(false);
}

function emitHypothesis(text: string) {
  if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit('onSpeechResults', { value: [text] });
  }
  DeviceEventEmitter.emit('onSpeechPartialResults', { value: [text] });
}

function emitFinalHypothesis(text: string) {
  if (Platform.OS === 'ios') {
    emitHypothesis(text);
    DeviceEventEmitter.emit('onSpeechRecognized', { isFinal: true });
    DeviceEventEmitter.emit('onSpeechEnd');
  } else {
    DeviceEventEmitter.emit('onSpeechEnd', { error: false });
    DeviceEventEmitter.emit('onSpeechResults', { value: [text, 'a less likely hypothesis'] });
  }
}

function emitError(error: { code?: string; message?: string }) {
  DeviceEventEmitter.emit('onSpeechError', { error });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.startSpeech.mockImplementation(invokeCallback);
  nativeModule.stopSpeech.mockImplementation(invokeCallback);
  nativeModule.destroySpeech.mockImplementation(invokeCallback);
  nativeModule.isSpeechAvailable.mockImplementation((callback: AvailabilityCallback) =>
    callback(true),
  );
  transcriber = new VoiceTranscriber();
  transcriber.onLevel(onLevel);
  transcriber.onPartial(onPartial);
  transcriber.onResult(onResult);
});

afterEach(() => transcriber.release());

describe('while listening', () => {
  beforeEach(() => transcriber.start());

  it('reports each hypothesis once as a partial transcript', () => {
    ['cheap', 'cheap Thai'].forEach(emitHypothesis);

    expect(onPartial.mock.calls).toEqual([['cheap'], ['cheap Thai']]);
  });

  it('reports one result for a sentence, with its last text', () => {
    ['spicy', 'spicy noodles'].forEach(emitHypothesis);
    emitFinalHypothesis('spicy noodles to go');

    expect(onResult.mock.calls).toEqual([
      [{ status: 'completed', transcript: 'spicy noodles to go' }],
    ]);
  });

  it('reports a call as an interruption', () => {
    emitError({ code: 'interrupted' });

    expect(onResult.mock.calls).toEqual([[{ status: 'interrupted' }]]);
  });

  it('ignores an error that follows the result', () => {
    emitFinalHypothesis('ramen');
    emitError({ code: '7', message: '7/No match' });

    expect(onResult).toHaveBeenCalledTimes(1);
  });

  it('requests the result on stop, for a recognizer that never ends by itself', async () => {
    emitHypothesis('ramen');
    await transcriber.stop();

    expect(nativeModule.stopSpeech).toHaveBeenCalledTimes(1);
  });

  it('reports a result that arrives after stop', async () => {
    await transcriber.stop();
    emitFinalHypothesis('ramen');

    expect(onResult).toHaveBeenCalledWith({ status: 'completed', transcript: 'ramen' });
  });

  it.each([
    [-2, 0],
    [Platform.OS === 'ios' ? 2.5 : 5, 0.5],
    [10.4, 1],
  ])('converts volume %d to level %d', (value, expectedLevel) => {
    DeviceEventEmitter.emit('onSpeechVolumeChanged', { value });

    expect(onLevel).toHaveBeenCalledWith(expectedLevel);
  });

  it('does not call a listener that has unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = transcriber.onPartial(listener);

    unsubscribe();
    emitHypothesis('ramen');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('under recordUtterance', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['the final hypothesis is empty', () => emitFinalHypothesis('')],
    ['the recognizer fails', () => emitError({ code: '2', message: '2/Network error' })],
    ['no event follows', () => {}],
  ])('completes with the last hypothesis when %s', async (_, emitLastEvents) => {
    const { signal } = new AbortController();
    const options = { signal, stopSignal: signal, onPartial: jest.fn(), onStop: jest.fn() };
    const utterance = recordUtterance(transcriber, options);
    await jest.advanceTimersByTimeAsync(0);

    emitHypothesis('ramen');
    emitLastEvents();
    await jest.runAllTimersAsync();

    expect(await utterance).toEqual({ status: 'completed', transcript: 'ramen' });
  });
});

describe('start', () => {
  it('keeps the screen on', async () => {
    await transcriber.start();

    expect(extendScreenTimeout).toHaveBeenCalledTimes(1);
  });

  it("recognizes the user's variant of English", async () => {
    await transcriber.start();

    expect(nativeModule.startSpeech.mock.lastCall[0]).toBe('en-GB');
  });

  it('rejects when the native module cannot be called', async () => {
    nativeModule.startSpeech.mockImplementation(() => {
      throw new TypeError("Cannot read property 'startSpeech' of null");
    });

    await expect(transcriber.start()).rejects.toThrow('startSpeech');
  });

  it('listens again after a start that failed', async () => {
    nativeModule.startSpeech.mockImplementationOnce(() => {
      throw new Error('Recognizer busy');
    });
    await Promise.allSettled([transcriber.start()]);

    await transcriber.start();
    emitHypothesis('tacos');

    expect(onPartial.mock.calls).toEqual([['tacos']]);
  });

  it('does not reuse the transcript of the previous utterance', async () => {
    await transcriber.start();
    emitHypothesis('ramen');
    await transcriber.release();

    await transcriber.start();
    emitFinalHypothesis('');

    expect(onResult.mock.calls).toEqual([[{ status: 'completed', transcript: '' }]]);
  });
});

describe('release', () => {
  it('destroys the recognizer, which frees the audio session for playback', async () => {
    await transcriber.start();
    await transcriber.release();

    expect(nativeModule.destroySpeech).toHaveBeenCalledTimes(1);
  });

  it('drops the events that arrive before the recognizer is destroyed', async () => {
    await transcriber.start();

    transcriber.release();
    emitFinalHypothesis('ramen');

    expect(onResult).not.toHaveBeenCalled();
  });

  it('waits for a pending start, so that the microphone ends closed', async () => {
    let isMicrophoneOpen = false;
    nativeModule.startSpeech.mockImplementation((...callArguments: unknown[]) =>
      setImmediate(() => {
        isMicrophoneOpen = true;
        invokeCallback(...callArguments);
      }),
    );
    nativeModule.destroySpeech.mockImplementation((callback: unknown) => {
      isMicrophoneOpen = false;
      invokeCallback(callback);
    });

    await Promise.all([transcriber.start(), transcriber.release()]);

    expect(isMicrophoneOpen).toBe(false);
  });
});

const NO_SPEECH = { status: 'completed', transcript: '' };

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    beforeEach(() => transcriber.start());

    it('does not check availability, which would prompt for permission', () => {
      expect(nativeModule.isSpeechAvailable).not.toHaveBeenCalled();
    });

    it.each([
      ['1110/No speech detected', NO_SPEECH],
      ['201/Siri and Dictation are disabled', { status: 'unavailable' }],
    ])('converts the error "%s" to %j', (message, expectedResult) => {
      emitError({ message });

      expect(onResult.mock.calls).toEqual([[expectedResult]]);
    });
  });
} else {
  describe('on Android', () => {
    beforeEach(() => transcriber.start());

    it('leaves the permission request to the app', () => {
      expect(nativeModule.startSpeech.mock.lastCall[1].REQUEST_PERMISSIONS_AUTO).toBe(false);
    });

    it('rejects start on a phone without a recognition service', async () => {
      nativeModule.isSpeechAvailable.mockImplementation((callback: AvailabilityCallback) =>
        callback(false),
      );

      await expect(transcriber.start()).rejects.toThrow('No speech recognition service');
    });

    it('reports a hypothesis that arrives after the end event', () => {
      DeviceEventEmitter.emit('onSpeechEnd', { error: false });
      emitHypothesis('ramen');

      expect(onPartial.mock.calls).toEqual([['ramen']]);
    });

    it('waits for the result when stop causes a client error', async () => {
      await transcriber.stop();
      emitError({ code: '5' });
      emitFinalHypothesis('ramen');

      expect(onResult.mock.calls).toEqual([[{ status: 'completed', transcript: 'ramen' }]]);
    });

    it.each([
      ['7', NO_SPEECH],
      ['5', { status: 'failed' }],
    ])('converts error code %s to %j', (code, expectedResult) => {
      emitError({ code });

      expect(onResult.mock.calls).toEqual([[expectedResult]]);
    });
  });
}
