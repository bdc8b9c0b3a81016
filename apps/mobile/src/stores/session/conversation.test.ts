import { getDefaultDirectionsUrl } from '../../../test/directionsUrls';
import { SPEECH_DURATION_MS } from '../../../test/fakeAudio';
import type { FakeServiceOptions } from '../../../test/fakeServices';
import { startStores } from '../../../test/startStores';
import { advanceTime, resolveAfter } from '../../../test/time';
import { ApiError } from '../../services/apiTypes';

async function startConversation(transcript = 'ramen', options?: FakeServiceOptions) {
  const app = await startStores(options);
  await app.sayRequest(transcript);
  return app;
}

describe('the spoken reply', () => {
  test('reads the results and asks which one', async () => {
    const app = await startConversation();
    expect(app.getLastSpokenText()).toMatch(/^Number 1: Ramen Ten, .* Which one\?$/);
  });

  test('starts after the recognizer is released', async () => {
    const app = await startStores();
    app.services.transcriber.release.mockImplementation(() => resolveAfter(300));

    await app.sayRequest('ramen');
    expect(app.services.speechSynthesizer.isSpeaking()).toBe(false);
    await advanceTime(300);

    expect(app.services.speechSynthesizer.isSpeaking()).toBe(true);
  });

  test('has ended before a tap on the waveform opens the microphone', async () => {
    const app = await startConversation();
    app.services.speechSynthesizer.stopSpeaking.mockImplementation(() => resolveAfter(300));

    await app.tapWaveform();
    expect(app.services.transcriber.isAcquired()).toBe(false);
    await advanceTime(300);

    expect(app.services.transcriber.isAcquired()).toBe(true);
  });

  test('ends the conversation when any other tap interrupts it', async () => {
    const app = await startConversation();

    app.session.stopSpeaking();
    await advanceTime();

    expect(app.services.speechSynthesizer.isSpeaking()).toBe(false);
    expect(app.services.transcriber.isAcquired()).toBe(false);
  });

  test('stops when the app leaves the foreground', async () => {
    const app = await startConversation();
    await app.setAppActive(false);
    expect(app.services.speechSynthesizer.isSpeaking()).toBe(false);
  });

  test('is omitted for results that arrive in the background', async () => {
    const app = await startStores();
    app.services.api.searchPlaces.mockImplementation(() => resolveAfter(3000).then(() => []));
    await app.sayRequest('ramen');

    await app.setAppActive(false);
    await advanceTime(10_000);

    expect(app.getLastSpokenText()).toBeUndefined();
  });

  test('is omitted for a typed search', async () => {
    const app = await startStores();
    await app.typeRequest('ramen');
    expect(app.getLastSpokenText()).toBeUndefined();
  });

  test('is omitted when "Read results aloud" is off', async () => {
    const app = await startConversation('ramen', { settings: { isReadAloudEnabled: false } });
    expect(app.getLastSpokenText()).toBeUndefined();
  });
});

describe('the answer', () => {
  test('can refine the search and then choose, all after one tap', async () => {
    const app = await startConversation();

    await app.sayAnswer('cheaper');
    await app.sayAnswer('the second one');

    expect(app.getOpenedUrls()).toEqual([getDefaultDirectionsUrl('Broth Club')]);
  });

  test.each([
    ['silence', ''],
    ['unrelated speech', 'and now the traffic report'],
    ['a cancellation', 'find tacos, uh, never mind'],
  ])('ends the conversation quietly when it is %s', async (_description, transcript) => {
    const app = await startConversation();
    const resultsSession = app.getSession();

    await app.sayAnswer(transcript);
    await advanceTime(60_000);

    expect(app.getSession()).toBe(resultsSession);
    expect(app.services.speechSynthesizer.speakText).toHaveBeenCalledTimes(1);
    expect(app.services.transcriber.start).toHaveBeenCalledTimes(2);
    expect(app.presenter.showSearch).toHaveBeenCalledTimes(1);
  });

  test('can be one word of a name', async () => {
    const app = await startConversation();
    await app.sayAnswer('Kumo');
    expect(app.getOpenedUrls()).toEqual([getDefaultDirectionsUrl('Kumo Noodle Bar')]);
  });

  test('"yes" widens a search without matches', async () => {
    const app = await startConversation('georgian');
    expect(app.getLastSpokenText()).toBe('No matches within 3.1 miles. Widen the search?');

    await app.sayAnswer('yes');

    expect(app.getSession()).toMatchObject({ search: { requestedRadiusKm: 10 } });
  });

  test('"try again" repeats a failed search', async () => {
    const app = await startStores();
    app.services.api.searchPlaces.mockRejectedValueOnce(new ApiError('unreachable', 'no route'));
    await app.sayRequest('ramen');
    expect(app.getLastSpokenText()).toBe('Couldn’t connect. Try again?');

    await app.sayAnswer('try again');

    expect(app.getSession().status).toBe('results');
  });

  test('"yes" starts directions after the details of a result', async () => {
    const app = await startConversation();

    await app.sayAnswer('tell me about number three');
    await app.sayAnswer('yes');

    expect(app.getOpenedUrls()).toEqual([getDefaultDirectionsUrl('Izakaya Hachi')]);
  });
});

describe('with a screen reader', () => {
  const OPTIONS = { isScreenReaderEnabled: true };

  test('the progress and the results are announced', async () => {
    const app = await startConversation('ramen', OPTIONS);
    expect(app.services.screenReader.announceText.mock.calls.flat()).toEqual([
      'Finding…',
      expect.stringMatching(/^Number 1: Ramen Ten, /),
    ]);
  });

  test('the app neither speaks nor listens again', async () => {
    const app = await startConversation('ramen', OPTIONS);
    await advanceTime(SPEECH_DURATION_MS);

    expect(app.getLastSpokenText()).toBeUndefined();
    expect(app.services.transcriber.start).toHaveBeenCalledTimes(1);
  });

  test('an announcement waits until the microphone has closed', async () => {
    const app = await startStores(OPTIONS);
    const { announceText } = app.services.screenReader;
    await app.tapWaveform();

    app.services.network.setOnline(false);
    await advanceTime(1000);
    expect(announceText).not.toHaveBeenCalled();
    app.session.cancelListening();
    await advanceTime();

    expect(announceText).toHaveBeenCalledWith(expect.stringContaining('offline'));
  });
});
