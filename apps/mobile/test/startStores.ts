import { SILENCE_TIMEOUT_MS } from '../src/search/listening';
import { createStores } from '../src/stores/createStores';
import { getSettledSession, type Presenter } from '../src/stores/sessionTypes';
import { SPEECH_DURATION_MS } from './fakeAudio';
import { createFakeServices, type FakeServiceOptions } from './fakeServices';
import { advanceTime, installFakeClock } from './time';

export type StoreHarness = ReturnType<typeof createStoreHarness>;

/** Starts the stores on fake services and a fake clock, and waits until they have loaded. */
export async function startStores(options?: FakeServiceOptions): Promise<StoreHarness> {
  installFakeClock();
  const harness = createStoreHarness(options);
  harness.start();
  await advanceTime();
  return harness;
}

/** Returns the stores with their fakes, and with shortcuts for what the user does and sees. */
export function createStoreHarness(options?: FakeServiceOptions) {
  const services = createFakeServices(options);
  const presenter: jest.Mocked<Presenter> = {
    showSearch: jest.fn(),
    showList: jest.fn(),
    showMap: jest.fn(),
    showDetail: jest.fn(),
    showVoiceInput: jest.fn(),
    showToast: jest.fn(),
  };
  const stores = createStores(services, presenter);
  const getSession = () => stores.session.getState().session;

  async function tapWaveform() {
    stores.session.toggleListening();
    await advanceTime();
  }

  /** Says `transcript`, then stays silent for `silenceMs`. */
  async function sayWords(transcript: string, silenceMs = SILENCE_TIMEOUT_MS) {
    services.transcriber.emitPartial(transcript);
    await advanceTime(silenceMs);
  }

  return {
    ...stores,
    services,
    presenter,
    tapWaveform,
    sayWords,
    async sayRequest(transcript: string) {
      await tapWaveform();
      await sayWords(transcript);
    },
    /** Waits for the app to finish its question, then answers without a tap. */
    async sayAnswer(transcript: string) {
      await advanceTime(SPEECH_DURATION_MS);
      await sayWords(transcript);
    },
    async typeRequest(text: string) {
      stores.session.submitText(text);
      await advanceTime();
    },
    async setAppActive(isActive: boolean) {
      services.lifecycle.setActive(isActive);
      await advanceTime();
    },
    getSession,
    getResultNames() {
      const session = getSettledSession(getSession());
      return session.status === 'results' ? session.results.map(({ place }) => place.name) : [];
    },
    getHistoryTranscripts: () => stores.history.getState().entries.map(entry => entry.transcript),
    getLastSpokenText: () => services.speechSynthesizer.speakText.mock.lastCall?.[0],
    getLastPlaceQuery: () => services.api.searchPlaces.mock.lastCall?.[0],
    getOpenedUrls: () => services.urlLauncher.openUrl.mock.calls.flat(),
  };
}
