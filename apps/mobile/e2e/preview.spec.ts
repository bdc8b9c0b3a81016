import { expect } from '@playwright/test';
import { buildAppleMapsUrl, test } from './results';

test.beforeEach(async ({ phone }) => {
  await phone.installApp();
  await phone.completeOnboarding();
});

test('the first tap on the waveform speaks an example request', async ({ phone, results }) => {
  await phone.pressButton('Search by voice');

  await expect(results.getCards()).toHaveCount(3);
});

test('a phone-sized viewport shows no control panel', async ({ page }) => {
  await expect(page.getByRole('complementary')).toHaveCount(0);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1100, height: 900 } });

  test('the panel sets the next phrase', async ({ page, phone }) => {
    await page.getByLabel('Next phrase').fill('sushi');
    await phone.pressButton('Search by voice');

    await expect(page.getByRole('heading', { name: 'Sushi', exact: true })).toBeVisible();
  });

  test('the panel shows the URL that "Go" opened', async ({ page, phone, results }) => {
    await phone.typeRequest('sushi');
    const [firstPlace] = await results.readCardPlaces();

    await phone.pressButton(`Go to ${firstPlace.name}`);

    await expect(page.getByLabel('Opened URL')).toHaveText(buildAppleMapsUrl(firstPlace));
  });
});
