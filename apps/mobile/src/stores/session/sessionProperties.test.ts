import fc from 'fast-check';
import { PROPERTY_SEED } from '../../../test/arbitraries';
import {
  runScenario,
  scenarioArbitrary,
  type ScenarioReport,
} from '../../../test/sessionScenarios';

function assertProperty(checkReport: (report: ScenarioReport) => void) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario =>
    checkReport(await runScenario(scenario)),
  );
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 });
}

describe('for any order of taps, speech, delays, failures and device events', () => {
  test('the session settles', () =>
    assertProperty(({ app }) => {
      expect(['idle', 'results', 'empty', 'error']).toContain(app.getSession().status);
      expect(app.session.getState().isSpeaking).toBe(false);
    }));

  test('the microphone ends up released', () =>
    assertProperty(({ app }) => expect(app.services.transcriber.isAcquired()).toBe(false)));

  test('listening never overlaps speech or other listening', () =>
    assertProperty(({ audioOverlaps }) => expect(audioOverlaps).toEqual([])));

  test('the app neither listens nor speaks in the background', () =>
    assertProperty(({ backgroundAudio }) => expect(backgroundAudio).toEqual([])));

  test('results appear only for the latest request', () =>
    assertProperty(({ staleResults }) => expect(staleResults).toEqual([])));
});
