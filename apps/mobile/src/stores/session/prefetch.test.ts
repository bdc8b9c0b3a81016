import { SPEECH_DURATION_MS } from '../../../test/fakeAudio';
import type { FakeServiceOptions } from '../../../test/fakeServices';
import { startStores } from '../../../test/startStores';
import { advanceTime, createPendingPromise } from '../../../test/time';

async function startListening(options?: FakeServiceOptions) {
  const app = await startStores(options);
  await app.tapWaveform();
  return { ...app, api: app.services.api };
}

test('the search starts once the partial transcript has been stable for 500 ms', async () => {
  const app = await startListening();

  await app.sayWords('ramen', 499);
  expect(app.api.interpretTranscript).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(app.getLastPlaceQuery()?.text).toBe('ramen');
});

test('a prefetch has no visible effect', async () => {
  const app = await startListening();

  await app.sayWords('ramen', 1000);

  expect(app.getSession()).toMatchObject({ status: 'listening', previous: { status: 'idle' } });
  expect(app.presenter.showSearch).not.toHaveBeenCalled();
});

test('a final transcript that differs only in case and punctuation uses the prefetch', async () => {
  const app = await startListening();
  await app.sayWords('good ramen', 1000);

  app.services.transcriber.emitResult({ status: 'completed', transcript: 'Good ramen.' });
  await advanceTime();

  expect(app.getSession().status).toBe('results');
  expect(app.api.searchPlaces).toHaveBeenCalledTimes(1);
});

test('a different final transcript discards the prefetch', async () => {
  const app = await startListening();
  await app.sayWords('ramen', 1000);

  app.services.transcriber.emitResult({ status: 'completed', transcript: 'vegan ramen' });
  await advanceTime();

  expect(app.getResultNames()).toEqual(['Green Bowl']);
  expect(app.getHistoryTranscripts()).toEqual(['vegan ramen']);
});

test('further speech aborts the prefetch in flight', async () => {
  const app = await startListening();
  app.api.interpretTranscript.mockImplementation(createPendingPromise);

  await app.sayWords('cheap', 600);
  await app.sayWords('cheap ramen', 600);

  const signals = app.api.interpretTranscript.mock.calls.map(([, signal]) => signal);
  expect(signals.map(signal => signal.aborted)).toEqual([true, false]);
});

test('nothing is prefetched during automatic listening', async () => {
  const app = await startListening();
  await app.sayWords('ramen');
  await advanceTime(SPEECH_DURATION_MS);
  app.api.interpretTranscript.mockClear();

  await app.sayWords('tacos', 1000);

  expect(app.api.interpretTranscript).not.toHaveBeenCalled();
});

test('a prefetch never opens a permission dialog', async () => {
  const app = await startListening({ permissions: { location: 'undetermined' } });
  await app.sayWords('ramen', 1000);
  expect(app.services.permissions.requestPermission).not.toHaveBeenCalled();
});

describe('when the final transcript is late', () => {
  async function finishSpeaking() {
    const app = await startListening();
    app.services.transcriber.stop.mockResolvedValue();
    await app.sayWords('ramen');
    await advanceTime(100);
    return app;
  }

  test('the prefetched results stay off the screen until it arrives', async () => {
    const app = await finishSpeaking();

    expect(app.getSession().status).toBe('transcribing');
    expect(app.presenter.showSearch).not.toHaveBeenCalled();
  });

  test('a correction is the only search that is saved and spoken', async () => {
    const app = await finishSpeaking();

    app.services.transcriber.emitResult({ status: 'completed', transcript: 'vegan ramen' });
    await advanceTime();

    expect(app.getHistoryTranscripts()).toEqual(['vegan ramen']);
    expect(app.services.speechSynthesizer.speakText.mock.calls).toEqual([
      [expect.stringContaining('Green Bowl')],
    ]);
  });
});
