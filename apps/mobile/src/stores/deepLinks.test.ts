import type { FakeServiceOptions } from '../../test/fakeServices';
import { startStores } from '../../test/startStores';
import { advanceTime } from '../../test/time';

const LISTEN_URL = 'saybite://listen';

test('the link starts listening when it launches the app', async () => {
  const app = await startStores({ launchUrl: LISTEN_URL });
  expect(app.services.transcriber.isAcquired()).toBe(true);
});

test('the link returns a running app to the waveform and listens', async () => {
  const app = await startStores();

  app.services.deepLinks.emitUrl(LISTEN_URL);
  await advanceTime();

  expect(app.presenter.showVoiceInput).toHaveBeenCalledTimes(1);
  expect(app.getSession().status).toBe('listening');
});

test.each([
  [2000, true],
  [60_000, false],
])('an app that becomes active %i ms after the link listens: %s', async (delayMs, expected) => {
  const app = await startStores();
  await app.setAppActive(false);

  app.services.deepLinks.emitUrl(LISTEN_URL);
  await advanceTime(delayMs);
  expect(app.services.transcriber.start).not.toHaveBeenCalled();
  await app.setAppActive(true);

  expect(app.services.transcriber.isAcquired()).toBe(expected);
});

test.each<[string, FakeServiceOptions]>([
  ['before the first launch is complete', { settings: { onboardingDone: false } }],
  ['without the microphone permission', { permissions: { microphone: 'denied' } }],
  ['offline', { isOnline: false }],
  ['for another link', { launchUrl: 'saybite://listening-party' }],
])('the microphone stays closed %s', async (_description, options) => {
  const app = await startStores({ launchUrl: LISTEN_URL, ...options });
  expect(app.services.transcriber.start).not.toHaveBeenCalled();
});

test('offline, the link is answered aloud', async () => {
  const app = await startStores({ launchUrl: LISTEN_URL, isOnline: false });
  expect(app.getLastSpokenText()).toMatch(/^You’re offline/);
});
