import fc from 'fast-check';
import { createTimer } from '../src/search/cancellation';
import { ApiError } from '../src/services/apiTypes';
import { getSessionRequest, getSettledSession } from '../src/stores/sessionTypes';
import { buildPlace } from './builders';
import { startStores, type StoreHarness } from './startStores';
import { advanceTime, interceptCalls, resolveAfter } from './time';

/** Longer than every timeout and reply of a conversation together. */
const SETTLING_TIME_MS = 120_000;
const MAX_AUDIO_DELAY_MS = 200;

const CUISINES = ['ramen', 'tacos', 'georgian'];
const OTHER_PHRASES = [
  'cheaper',
  'open number two',
  'tell me about number one',
  'Kumo',
  'something else',
  'repeat',
  'yes',
  'never mind',
  'mhm',
];

const ACTIONS = {
  async startSpeaking(app, phrase) {
    app.services.network.setOnline(true);
    await app.setAppActive(true);
    await app.tapWaveform();
    app.services.transcriber.emitPartial(phrase);
  },
  tapWaveform: app => app.session.toggleListening(),
  tapScreen: app => app.session.stopSpeaking(),
  tapCancel: app => app.session.cancelListening(),
  tapRetry: app => app.session.retrySearch(),
  tapWiden: app => app.session.widenSearch(),
  tapBack: app => app.session.resetSession(),
  tapGo: app => app.session.openDirections(buildPlace()),
  typePhrase: (app, phrase) => app.session.submitText(phrase),
  emitPartial: (app, phrase) => app.services.transcriber.emitPartial(phrase),
  emitResult: (app, transcript) =>
    app.services.transcriber.emitResult({ status: 'completed', transcript }),
  emitFailure: app => app.services.transcriber.emitResult({ status: 'failed' }),
  receiveCall: app => app.services.transcriber.emitResult({ status: 'interrupted' }),
  openLink: app => app.services.deepLinks.emitUrl('saybite://listen'),
  enterBackground: app => app.services.lifecycle.setActive(false),
  enterForeground: app => app.services.lifecycle.setActive(true),
  loseNetwork: app => app.services.network.setOnline(false),
  regainNetwork: app => app.services.network.setOnline(true),
} satisfies Record<string, (app: StoreHarness, phrase: string) => unknown>;

type ActionName = keyof typeof ACTIONS;

const stepArbitrary = fc.record({
  // Half of the steps come from the second list, so that conversations start and are interrupted.
  action: fc.oneof(
    fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
    fc.constantFrom<ActionName>('startSpeaking', 'startSpeaking', 'emitPartial', 'enterBackground'),
  ),
  phrase: fc.oneof(fc.constantFrom(...CUISINES), fc.constantFrom(...OTHER_PHRASES)),
  pauseMs: fc.constantFrom(0, 20, 600, 1500, 1600, 5000, 11_600),
});

export const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
  /** Consumed in order by the API requests. Null stands for a failure. */
  responseDelaysMs: fc.array(fc.constantFrom(0, 150, 2000, 9000, null), { maxLength: 30 }),
  audioDelayMs: fc.constantFrom(0, MAX_AUDIO_DELAY_MS),
  sendsFinalResult: fc.boolean(),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each list describes the violations of one invariant. */
export interface ScenarioReport {
  app: StoreHarness;
  audioOverlaps: string[];
  backgroundAudio: string[];
  staleResults: string[];
}

export async function runScenario(scenario: Scenario): Promise<ScenarioReport> {
  const app = await startStores();
  applyDelays(app, scenario);
  const audioOverlaps = monitorAudioOverlaps(app);
  const backgroundAudio = monitorBackgroundAudio(app);
  const { staleResults, recordStep } = monitorStaleResults(app);

  for (const { action, phrase, pauseMs } of scenario.steps) {
    recordStep(action, phrase);
    await ACTIONS[action](app, phrase);
    await advanceTime(pauseMs);
  }
  await advanceTime(SETTLING_TIME_MS);
  return { app, audioOverlaps, backgroundAudio, staleResults };
}

function applyDelays({ services }: StoreHarness, scenario: Scenario): void {
  const { api, transcriber, speechSynthesizer } = services;
  const delaysMs = [...scenario.responseDelaysMs];
  async function delayResponse() {
    const delayMs = delaysMs.shift();
    if (delayMs === null) {
      throw new ApiError('unreachable', 'simulated network failure');
    }
    await resolveAfter(delayMs ?? 0);
  }
  interceptCalls(api.interpretTranscript, delayResponse);
  interceptCalls(api.searchPlaces, delayResponse);
  interceptCalls(transcriber.release, () => resolveAfter(scenario.audioDelayMs));
  interceptCalls(speechSynthesizer.stopSpeaking, () => resolveAfter(scenario.audioDelayMs));
  if (!scenario.sendsFinalResult) {
    transcriber.stop.mockResolvedValue();
  }
}

function isAudioInUse({ services }: StoreHarness): boolean {
  return services.transcriber.isAcquired() || services.speechSynthesizer.isSpeaking();
}

function monitorAudioOverlaps(app: StoreHarness): string[] {
  const overlaps: string[] = [];
  const createCheck = (operation: string) => async () => {
    if (isAudioInUse(app)) {
      overlaps.push(`${operation} was called while the audio was in use`);
    }
  };
  interceptCalls(app.services.transcriber.start, createCheck('start'));
  interceptCalls(app.services.speechSynthesizer.speakText, createCheck('speakText'));
  return overlaps;
}

function monitorBackgroundAudio(app: StoreHarness): string[] {
  const violations: string[] = [];
  const { lifecycle, transcriber, speechSynthesizer } = app.services;
  const timer = createTimer();
  async function checkStart() {
    if (!lifecycle.isActive()) {
      violations.push('the audio started in the background');
    }
  }
  function checkStop() {
    if (isAudioInUse(app)) {
      violations.push('the audio continued in the background');
    }
  }
  interceptCalls(transcriber.start, checkStart);
  interceptCalls(speechSynthesizer.speakText, checkStart);
  lifecycle.onChange(isActive =>
    isActive ? timer.cancel() : timer.start(MAX_AUDIO_DELAY_MS + 1, checkStop),
  );
  return violations;
}

/** New results must be for the user's latest phrase, or refine the displayed search. */
function monitorStaleResults(app: StoreHarness) {
  const staleResults: string[] = [];
  const seenSessions = new Set<object>();
  let latestPhrase: string | null = null;

  app.session.subscribe(({ session }, previousState) => {
    const previous = getSettledSession(previousState.session);
    if (!('search' in session) || seenSessions.has(session)) {
      return;
    }
    seenSessions.add(session);
    const isRefinement = getSessionRequest(previous)?.id === session.search.id;
    if (!isRefinement && session.search.transcript !== latestPhrase) {
      staleResults.push(`"${session.search.transcript}" appeared after "${latestPhrase}"`);
    }
  });

  const { transcriber } = app.services;
  function recordSpeech(phrase: string) {
    // The monitor is one listener. A second one means that the app hears the phrase.
    latestPhrase = transcriber.getListenerCount() > 1 ? phrase : latestPhrase;
  }
  transcriber.onPartial(recordSpeech);
  transcriber.onResult(result => result.status === 'completed' && recordSpeech(result.transcript));

  function recordStep(action: ActionName, phrase: string) {
    if (action === 'typePhrase') {
      latestPhrase = phrase;
    } else if (action === 'tapBack' || action === 'tapGo' || action === 'openLink') {
      latestPhrase = null;
    }
  }

  return { staleResults, recordStep };
}
