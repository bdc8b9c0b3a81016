import { UNCOVERED_POSITION } from '../../../dev/fixedPlaces';
import { getDefaultDirectionsUrl } from '../../../test/directionsUrls';
import { SPEECH_DURATION_MS } from '../../../test/fakeAudio';
import type { FakeServiceOptions } from '../../../test/fakeServices';
import { startStores } from '../../../test/startStores';
import { advanceTime, interceptCalls, resolveAfter } from '../../../test/time';
import { ApiError } from '../../services/apiTypes';

async function startConversation(transcript = 'ramen', options?: FakeServiceOptions) {
  const app = await startStores(options);
  await app.sayRequest(transcript);
  return app;
}

async function startFailedConversation() {
  const app = await startStores();
  app.services.api.searchPlaces.mockRejectedValueOnce(new ApiError('unreachable', 'no route'));
  await app.sayRequest('ramen');
  return app;
}

describe('the spoken reply', () => {
  test('reads the results and asks which one', async () => {
    const app = await startConversation();
    expect(app.getLastSpokenText()).toMatch(/^Number 1: Ramen Ten, .* Which one\?$/);
  });

  test('offers to widen a search without matches', async () => {
    const app = await startConversation('georgian');
    expect(app.getLastSpokenText()).toBe('No matches within 3.1 miles. Widen the search?');
  });

  test('asks for another craving when the widest search has no matches', async () => {
    const app = await startConversation('georgian', { settings: { radiusKm: 25 } });
    expect(app.getLastSpokenText()).toBe('No matches within 16 miles. What else sounds good?');
  });

  test('names a covered city in an area without data', async () => {
    const app = await startConversation('ramen', { position: UNCOVERED_POSITION });
    expect(app.getLastSpokenText()).toContain('The nearest city that it covers is New York.');
  });

  test('offers to repeat a failed search', async () => {
    const app = await startFailedConversation();
    expect(app.getLastSpokenText()).toBe('Couldn’t connect. Try again?');
  });

  test('follows a system dialog that closed during the search', async () => {
    const app = await startStores();
    interceptCalls(app.services.api.searchPlaces, () => resolveAfter(3000));
    await app.sayRequest('ramen');

    await app.setAppActive(false);
    await app.setAppActive(true);
    await advanceTime(3000);

    expect(app.getLastSpokenText()).toContain('Ramen Ten');
  });

  test('is omitted when the user cancels during the search', async () => {
    const app = await startStores();
    interceptCalls(app.services.api.searchPlaces, () => resolveAfter(3000));
    await app.sayRequest('ramen');

    app.session.cancelListening();
    await advanceTime(3000);

    expect(app.getLastSpokenText()).toBeUndefined();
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

  test('leads to a question when it is one word of a name', async () => {
    const app = await startConversation();
    await app.sayAnswer('Kumo');
    expect(app.getLastSpokenText()).toBe('Kumo Noodle Bar. Want directions?');
  });

  test('is not ignored silently when its interpretation fails', async () => {
    const app = await startConversation();
    app.services.api.interpretTranscript.mockRejectedValue(new ApiError('unreachable', 'no route'));

    await app.sayAnswer('cheaper');

    expect(app.getLastSpokenText()).toBe('Didn’t catch that. Try again.');
  });

  test('"something else" without matches repeats the offer to widen', async () => {
    const app = await startConversation('georgian');
    await app.sayAnswer('something else');
    expect(app.getLastSpokenText()).toBe('There are no more matches. Widen the search?');
  });

  test('"yes" widens a search without matches', async () => {
    const app = await startConversation('georgian');
    await app.sayAnswer('yes');
    expect(app.getSession()).toMatchObject({ search: { requestedRadiusKm: 10 } });
  });

  test('"try again" repeats a failed search', async () => {
    const app = await startFailedConversation();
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
