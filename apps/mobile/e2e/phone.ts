import { expect, type Page, test as base } from '@playwright/test';
import type { PreviewState, previewStore as store } from '../dev/previewStore';

/** The global that dev/main.tsx defines in the page. */
declare const previewStore: typeof store;

/** A Friday evening in New York. The page and the server both take it as the current time. */
const CURRENT_TIME = '2027-01-15T19:00:00-05:00';

/** Covers several utterances with their silences and spoken replies. */
const CONVERSATION_TIMEOUT_MS = 90_000;

/** Drives the simulated phone of the browser preview. */
class Phone {
  constructor(private readonly page: Page) {}

  /** Opens a fresh installation on its first screen. */
  async installApp({ state = {} as Partial<PreviewState>, path = '/' } = {}) {
    await this.page.clock.setSystemTime(CURRENT_TIME);
    await this.page.route('**/places?*', route => {
      const url = new URL(route.request().url());
      url.searchParams.set('evaluationTime', CURRENT_TIME);
      return route.continue({ url: url.href });
    });
    await this.page.goto(path);
    await this.setState({ speechDurationMs: 200, ...state });
  }

  /** Grants every permission that the state does not deny, and continues to Home. */
  async completeOnboarding() {
    await this.pressButton('Continue');
    if (Object.values((await this.getState()).permissions).includes('denied')) {
      await this.pressButton('Continue');
    }
    await expect(this.getButton('Settings')).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  selectTab(name: 'Ask' | 'List' | 'Map') {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Taps the waveform and says `phrase`. */
  async sayPhrase(phrase: string) {
    await this.waitUntilIdle();
    await this.setState({ queuedPhrases: [phrase] });
    await this.pressButton('Search by voice');
  }

  /** Waits until the app is not searching, speaking or listening for an answer. */
  waitUntilIdle() {
    const activity = this.getButton(/^Stop (speaking|listening)$/).or(
      this.page.getByRole('heading', { name: 'Finding…' }),
    );
    return expect(activity).toHaveCount(0);
  }

  async typeRequest(text: string) {
    const field = this.page.getByRole('textbox', { name: 'Your request' });
    await field.or(this.getButton('Type a request')).click();
    await field.fill(text);
    await field.press('Enter');
  }

  typeLocation(text: string) {
    return this.page.getByRole('textbox', { name: 'Location' }).fill(text);
  }

  /** Drags a row of Settings to the left, which reveals its Delete button. */
  async swipeHistoryRow(transcript: string) {
    const row = this.getButton(`Search again for ${transcript}`);
    await row.dragTo(row, {
      sourcePosition: { x: 220, y: 28 },
      targetPosition: { x: 100, y: 28 },
      steps: 12,
    });
  }

  setState(state: Partial<PreviewState>) {
    return this.page.evaluate(values => previewStore.setState(values), state);
  }

  getState() {
    return this.page.evaluate(() => previewStore.getState());
  }

  async waitForOpenedUrl() {
    const getOpenedUrls = async () => (await this.getState()).openedUrls;
    await expect.poll(getOpenedUrls, { timeout: CONVERSATION_TIMEOUT_MS }).toHaveLength(1);
    return (await getOpenedUrls())[0];
  }
}

/** Provides `phone`, and fails the test on an uncaught error in the page. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, runTest) => {
    await runTest(new Phone(page));
    expect(await page.pageErrors()).toEqual([]);
  },
});
