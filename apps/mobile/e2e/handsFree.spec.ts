import { expect } from '@playwright/test';
import { buildAppleMapsUrl, test } from './results';

const CONVERSATION = ['good ramen nearby', 'cheaper', 'the second one'];

async function expectDirectionsToSecondCheaperPlace({ page, phone, results }) {
  const openedUrl = await phone.waitForOpenedUrl();
  const [, secondPlace] = await results.readCardPlaces();

  await expect(page.getByRole('heading', { name: /^Ramen .*\$/ })).toBeVisible();
  expect((await phone.getState()).spokenTexts[1]).toContain(secondPlace.name);
  expect(openedUrl).toBe(buildAppleMapsUrl(secondPlace));
}

test.beforeEach(async ({ phone }) => {
  await phone.installApp();
  await phone.completeOnboarding();
  await phone.setState({ queuedPhrases: CONVERSATION });
});

test('one tap leads from a request, through a follow-up, to directions', async ({
  page,
  phone,
  results,
}) => {
  await phone.pressButton('Search by voice');

  await expectDirectionsToSecondCheaperPlace({ page, phone, results });
});

test('the deep link leads to directions with no tap', async ({ page, phone, results }) => {
  await page.goto('/?link=saybite://listen');

  await expectDirectionsToSecondCheaperPlace({ page, phone, results });
});
