import { resolve } from 'node:path';
import { test as phoneTest } from './phone';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../screenshots');

/** Longer than any entrance animation. */
const SETTLING_TIME_MS = 700;

type CaptureScreen = (name: string, expectedText: string | RegExp) => Promise<void>;

/** Provides `captureScreen`, which waits for `expectedText` and saves the screen in both themes. */
export const test = phoneTest.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ page }, runTest, { project }) => {
    await runTest(async (name, expectedText) => {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      await page.waitForTimeout(SETTLING_TIME_MS);

      // A paused clock holds the states that end on a timer, such as listening and toasts.
      const now = await page.evaluate(() => Date.now());
      await page.clock.setFixedTime(now);
      await page.clock.pauseAt(now);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({
          path: resolve(OUTPUT_DIRECTORY, project.name, colorScheme, `${name}.png`),
          animations: 'disabled',
        });
      }
      await page.clock.setSystemTime(now);
      await page.clock.resume();
    });
  },
});
