import { UNDETERMINED_PERMISSIONS } from '../../../test/fakeServices';
import { startStores } from '../../../test/startStores';
import { advanceTime, createPendingPromise } from '../../../test/time';
import { FINAL_RESULT_TIMEOUT_MS, FIRST_WORD_TIMEOUT_MS } from '../../search/listening';
import { selectVoiceAvailability } from '../deviceStore';

async function startListening() {
  const app = await startStores();
  await app.tapWaveform();
  return { ...app, transcriber: app.services.transcriber };
}

describe('starting', () => {
  test('plays the haptic before the microphone opens', async () => {
    const app = await startStores();
    const { haptics, transcriber } = app.services;
    haptics.playTap.mockImplementation(transcriber.isAcquired);

    await app.tapWaveform();

    expect(haptics.playTap).toHaveLastReturnedWith(false);
  });

  test('waits until a permission dialog has closed', async () => {
    const app = await startStores({ permissions: UNDETERMINED_PERMISSIONS });
    app.services.permissions.requestPermission.mockImplementationOnce(async () => {
      app.services.lifecycle.setActive(false);
      return 'granted';
    });

    await app.tapWaveform();
    expect(app.services.transcriber.isAcquired()).toBe(false);
    await app.setAppActive(true);

    expect(app.services.transcriber.isAcquired()).toBe(true);
  });

  test('makes voice input unavailable when the recognizer rejects', async () => {
    const app = await startStores();
    app.services.transcriber.start.mockRejectedValue(new Error('native module is null'));

    await app.tapWaveform();

    expect(selectVoiceAvailability(app.device.getState())).toBe('unavailable');
    expect(app.getSession().status).toBe('idle');
  });

  test('times out when the recognizer hangs', async () => {
    const app = await startStores();
    app.services.transcriber.start.mockImplementation(createPendingPromise);

    await app.tapWaveform();
    await advanceTime(8000);

    expect(app.getSession()).toMatchObject({ errorKind: 'transcription_timeout' });
  });
});

describe('while listening', () => {
  test('the session has the live transcript', async () => {
    const app = await startListening();
    await app.sayWords('good ramen', 0);
    expect(app.getSession()).toMatchObject({
      status: 'listening',
      partialTranscript: 'good ramen',
    });
  });

  test('several hypotheses lead to one search for the last', async () => {
    const app = await startListening();

    await app.sayWords('cheap', 400);
    await app.sayWords('cheap Thai', 400);
    await app.sayWords('cheap Thai open late');

    expect(app.services.api.searchPlaces).toHaveBeenCalledTimes(1);
    expect(app.getHistoryTranscripts()).toEqual(['cheap Thai open late']);
  });
});

describe('listening ends', () => {
  test('after 1.5 s without new text', async () => {
    const app = await startListening();

    await app.sayWords('ramen', 1000);
    await app.sayWords('ramen', 499);
    expect(app.transcriber.stop).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(app.transcriber.stop).toHaveBeenCalledTimes(1);
  });

  test('after 15 s of continuous speech', async () => {
    const app = await startListening();

    for (let second = 1; second <= 15; second++) {
      expect(app.transcriber.stop).not.toHaveBeenCalled();
      await app.sayWords('ramen '.repeat(second), 1000);
    }

    expect(app.transcriber.stop).toHaveBeenCalledTimes(1);
  });

  test('on a second tap', async () => {
    const app = await startListening();
    await app.sayWords('ramen', 0);
    await app.tapWaveform();
    expect(app.getSession().status).toBe('results');
  });

  test('when the recognizer ends by itself', async () => {
    const app = await startListening();
    app.transcriber.emitResult({ status: 'completed', transcript: 'ramen' });
    await advanceTime();
    expect(app.getSession().status).toBe('results');
  });

  test('without a search or a reply when a call interrupts', async () => {
    const app = await startListening();
    await app.sayWords('ramen', 0);

    app.transcriber.emitResult({ status: 'interrupted' });
    await advanceTime(20_000);

    expect(app.transcriber.isAcquired()).toBe(false);
    expect(app.services.api.interpretTranscript).not.toHaveBeenCalled();
    expect(app.services.speechSynthesizer.speakText).not.toHaveBeenCalled();
  });

  test('without a search when the app leaves the foreground', async () => {
    const app = await startListening();
    await app.sayWords('ramen', 0);

    await app.setAppActive(false);
    await advanceTime(20_000);

    expect(app.transcriber.isAcquired()).toBe(false);
    expect(app.services.api.interpretTranscript).not.toHaveBeenCalled();
  });

  test('with the earlier results when it is cancelled', async () => {
    const app = await startStores();
    await app.typeRequest('ramen');
    const earlierSession = app.getSession();

    await app.tapWaveform();
    app.session.cancelListening();

    expect(app.getSession()).toBe(earlierSession);
  });
});

describe('without a final transcript', () => {
  test('the partial text is searched when no event follows', async () => {
    const app = await startListening();
    app.transcriber.stop.mockResolvedValue();

    await app.sayWords('ramen');
    await advanceTime(FINAL_RESULT_TIMEOUT_MS);

    expect(app.getHistoryTranscripts()).toEqual(['ramen']);
  });

  test('the partial text is searched when the recognizer fails', async () => {
    const app = await startListening();
    await app.sayWords('ramen', 0);

    app.transcriber.emitResult({ status: 'failed' });
    await advanceTime();

    expect(app.getSession().status).toBe('results');
  });

  test('a recognizer that sends nothing times out after 8 s', async () => {
    const app = await startListening();
    app.transcriber.stop.mockResolvedValue();

    await advanceTime(FIRST_WORD_TIMEOUT_MS + 7999);
    expect(app.getSession().status).toBe('transcribing');
    await advanceTime(1);

    expect(app.getSession()).toMatchObject({ errorKind: 'transcription_timeout' });
  });
});

describe('"Didn’t catch that"', () => {
  test('follows silence', async () => {
    const app = await startListening();
    await advanceTime(FIRST_WORD_TIMEOUT_MS);
    expect(app.getSession()).toMatchObject({ status: 'error', errorKind: 'no_speech' });
  });

  test('follows unintelligible speech', async () => {
    const app = await startListening();
    await app.sayWords('mhm');
    expect(app.getSession()).toMatchObject({ status: 'error', errorKind: 'no_speech' });
  });

  test('is a toast when results are displayed', async () => {
    const app = await startStores();
    await app.typeRequest('ramen');

    await app.sayRequest('mhm');

    expect(app.presenter.showToast).toHaveBeenCalledWith('Didn’t catch that. Try again.');
    expect(app.getSession().status).toBe('results');
  });

  test('listens again on Retry', async () => {
    const app = await startListening();
    await advanceTime(FIRST_WORD_TIMEOUT_MS);

    app.session.retrySearch();
    await advanceTime();

    expect(app.getSession().status).toBe('listening');
  });
});
