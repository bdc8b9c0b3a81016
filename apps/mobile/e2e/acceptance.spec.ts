import { expect } from '@playwright/test';
import { buildAppleMapsUrl, test } from './results';

const CHICAGO = { lat: 41.89, lng: -87.634 };
const MARFA = { lat: 30.3095, lng: -104.0206 };
/** An offset in the row of the radius slider. */
const SLIDER_TRACK_START = { x: 18, y: 64 };

test.describe('with every permission granted', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.installApp();
    await phone.completeOnboarding();
  });

  test('the first search shows three ramen places', async ({ phone, results }) => {
    await phone.sayPhrase('good ramen nearby');

    for (const place of await results.readCardPlaces()) {
      expect(place.types).toContain('ramen');
    }
    for (const card of await results.getCards().all()) {
      await expect(card).toHaveAccessibleName(/\d\.\d stars, \w+, [\d.]+ (mi|ft)/);
    }
  });

  test('the first search is saved', async ({ phone, results }) => {
    await phone.sayPhrase('good ramen nearby');
    await expect(results.getCards()).toHaveCount(3);

    await phone.pressButton('Settings');

    await expect(phone.getButton(/^Search again/)).toHaveText([/good ramen nearby/]);
  });

  test('"open late" drops places that close before 22:00', async ({ page, phone, results }) => {
    await phone.typeRequest('good ramen nearby');

    await phone.sayPhrase('cheap Thai food open late');

    await expect(page.getByRole('heading', { name: 'Thai · $–$$ · open late' })).toBeVisible();
    for (const place of await results.readCardPlaces()) {
      expect(place.closingTime ?? '24:00').toMatch(/^(2[234]|0\d):/);
    }
  });

  test('"open number one" opens directions to the first card', async ({ phone, results }) => {
    await phone.typeRequest('good ramen nearby');
    const [firstPlace] = await results.readCardPlaces();

    await phone.sayPhrase('open number one');

    expect(await phone.waitForOpenedUrl()).toBe(buildAppleMapsUrl(firstPlace));
  });

  test('a diet reaches the server and filters the results', async ({ phone, results }) => {
    await phone.typeRequest('vegan food');

    for (const place of await results.readCardPlaces()) {
      expect(place.dietary).toContain('vegan');
    }
  });

  test('a new search from the map replaces the pins', async ({ page, phone, results }) => {
    await phone.typeRequest('good ramen nearby');
    await phone.selectTab('Map');
    await expect(results.getPins()).toHaveCount(3);

    await phone.sayPhrase('coffee with a drive-thru');

    await expect(page.getByRole('heading', { name: 'Coffee · drive-thru' })).toBeVisible();
    for (const place of await results.readPinPlaces()) {
      expect(place.amenities).toContain('drive_through');
    }
  });

  test('a swiped history entry stays deleted after a restart', async ({ page, phone, results }) => {
    for (const request of ['sushi', 'tacos', 'pizza']) {
      await phone.typeRequest(request);
      await expect(results.getCards()).toHaveCount(3);
      await phone.pressButton('Back');
    }
    await phone.pressButton('Settings');

    await phone.swipeHistoryRow('tacos');
    await phone.pressButton('Delete tacos');
    await page.reload();

    await expect(phone.getButton(/^Search again/)).toHaveText(['pizza', 'sushi']);
  });
});

test('without location permission, results are near the typed city', async ({ phone, results }) => {
  const permissions = {
    microphone: 'granted',
    speechRecognition: 'granted',
    location: 'denied',
  } as const;
  await phone.installApp({ state: { permissions } });
  await phone.completeOnboarding();

  await phone.typeLocation('Chicago');
  await phone
    .getButton(/^Chicago/)
    .first()
    .click();
  await phone.sayPhrase('tacos');

  for (const place of await results.readCardPlaces()) {
    expect(place.lat).toBeCloseTo(CHICAGO.lat, 0);
    expect(place.lng).toBeCloseTo(CHICAGO.lng, 0);
  }
});

test('"Widen search" doubles a 1 km radius and searches again', async ({ page, phone }) => {
  await phone.installApp({ state: { position: MARFA } });
  await phone.completeOnboarding();
  await phone.pressButton('Settings');
  await page.getByRole('slider', { name: 'Search radius' }).click({ position: SLIDER_TRACK_START });
  await phone.pressButton('Back');
  await phone.sayPhrase('Georgian food');
  await expect(page.getByRole('heading', { name: 'No matches nearby' })).toBeVisible();

  const requestPromise = page.waitForRequest('**/places?*');
  await phone.pressButton('Widen search');

  expect(new URL((await requestPromise).url()).searchParams.get('radiusKm')).toBe('2');
  await expect(phone.getButton('Go to Supra on the Range')).toBeVisible();
});
