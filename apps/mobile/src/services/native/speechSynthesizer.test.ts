import Speech from '@mhpdev/react-native-speech';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { SpeechSynthesizer } from '../types';
import { extendScreenTimeout } from './screenTimeout';
import { createSpeechSynthesizer } from './speechSynthesizer';

jest.mock('@mhpdev/react-native-speech', () => {
  const createSubscriber = (eventName: string) => (listener: unknown) =>
    jest.requireActual('react-native').DeviceEventEmitter.addListener(eventName, listener);
  return {
    speak: jest.fn(),
    stop: jest.fn(),
    onStart: createSubscriber('start'),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('error'),
  };
});
jest.mock('./deviceLocale', () => ({ getSpeechLanguage: () => 'en-GB' }));
jest.mock('./screenTimeout', () => ({ extendScreenTimeout: jest.fn() }));

const TEXT = 'Which one?';
const UTTERANCE_ID = 'utterance-1';
const engine = jest.mocked(Speech);
let synthesizer: SpeechSynthesizer;

function emitEvent(eventName: 'start' | 'finish' | 'stopped' | 'error', id = UTTERANCE_ID) {
  DeviceEventEmitter.emit(eventName, { id });
}

async function isSettled(promise: Promise<unknown>) {
  const onSettled = jest.fn();
  promise.finally(onSettled);
  await jest.advanceTimersByTimeAsync(0);
  return onSettled.mock.calls.length > 0;
}

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
  engine.speak.mockResolvedValue(UTTERANCE_ID);
  engine.stop.mockResolvedValue();
  synthesizer = createSpeechSynthesizer();
});

afterEach(() => jest.useRealTimers());

describe('speakText', () => {
  it.each([
    ["in the user's variant of English", { language: 'en-GB' }],
    ["at the platform's normal rate", { rate: Platform.OS === 'ios' ? 0.5 : 1 }],
    ['with other audio ducked', { ducking: true }],
  ])('speaks %s', (_, expectedOptions) => {
    synthesizer.speakText(TEXT);

    expect(engine.speak).toHaveBeenCalledWith(TEXT, expect.objectContaining(expectedOptions));
  });

  it('keeps the screen on', () => {
    synthesizer.speakText(TEXT);

    expect(extendScreenTimeout).toHaveBeenCalledTimes(1);
  });

  it('stays pending while the audio plays', async () => {
    const outcome = synthesizer.speakText(TEXT);
    emitEvent('start');

    expect(await isSettled(outcome)).toBe(false);
  });

  it('does not stop the audio that it requested', () => {
    synthesizer.speakText(TEXT);
    emitEvent('start');

    expect(engine.stop).not.toHaveBeenCalled();
  });

  it.each([
    ['finish', 'finished'],
    ['stopped', 'stopped'],
    ['error', 'failed'],
  ] as const)('converts the %s event to "%s"', async (eventName, expectedOutcome) => {
    const outcome = synthesizer.speakText(TEXT);
    await jest.advanceTimersByTimeAsync(1_000);
    emitEvent(eventName);

    expect(await outcome).toBe(expectedOutcome);
  });

  it('accepts a terminal event that arrives before the utterance id', async () => {
    const outcome = synthesizer.speakText(TEXT);
    emitEvent('error');

    expect(await outcome).toBe('failed');
  });

  it('ignores the terminal event of another utterance', async () => {
    const outcome = synthesizer.speakText(TEXT);
    emitEvent('stopped', 'utterance-0');

    expect(await isSettled(outcome)).toBe(false);
  });

  it('fails without rejecting when the engine cannot initialize', async () => {
    engine.speak.mockRejectedValue(new Error('Failed to initialize TTS engine'));

    expect(await synthesizer.speakText(TEXT)).toBe('failed');
  });

  it('fails when the engine sends no terminal event', async () => {
    const outcome = synthesizer.speakText(TEXT);
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('failed');
  });

  it('allows a long text more time', async () => {
    const outcome = synthesizer.speakText(TEXT.repeat(25));
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await isSettled(outcome)).toBe(false);
  });

  it('stops the previous utterance', () => {
    synthesizer.speakText(TEXT);
    synthesizer.speakText('No matches nearby.');

    expect(engine.stop).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['timer', () => jest.getTimerCount()],
    ['subscriptions', () => DeviceEventEmitter.listenerCount('finish')],
  ])('removes its %s when the audio ends', async (_, getCount) => {
    const outcome = synthesizer.speakText(TEXT);
    emitEvent('finish');
    await outcome;

    expect(getCount()).toBe(0);
  });
});

describe('stopSpeaking', () => {
  it('resolves only when playback has ended, so that the reply is not recorded', async () => {
    synthesizer.speakText(TEXT);
    const stopRequest = synthesizer.stopSpeaking();
    expect(await isSettled(stopRequest)).toBe(false);

    emitEvent('stopped');

    expect(await isSettled(stopRequest)).toBe(true);
  });

  it('reports "stopped" when the engine confirms the stop with a finish event', async () => {
    const outcome = synthesizer.speakText(TEXT);
    synthesizer.stopSpeaking();
    emitEvent('finish');

    expect(await outcome).toBe('stopped');
  });

  it('ends the utterance when the engine does not confirm the stop', async () => {
    const outcome = synthesizer.speakText(TEXT);
    synthesizer.stopSpeaking();
    await jest.advanceTimersByTimeAsync(500);

    expect(await outcome).toBe('stopped');
  });

  it('stops again when the audio starts after the request', async () => {
    synthesizer.speakText(TEXT);
    synthesizer.stopSpeaking();
    await jest.runAllTimersAsync();

    emitEvent('start');

    expect(engine.stop).toHaveBeenCalledTimes(2);
  });

  it('resolves when the engine rejects the stop', async () => {
    engine.stop.mockRejectedValue(new Error('Failed to initialize TTS engine'));
    synthesizer.speakText(TEXT);

    const stopRequest = synthesizer.stopSpeaking();
    await jest.runAllTimersAsync();

    await expect(stopRequest).resolves.toBeUndefined();
  });

  it('resolves immediately when nothing is playing', async () => {
    expect(await isSettled(synthesizer.stopSpeaking())).toBe(true);
  });
});
