import { expect, type Page } from '@playwright/test';
import type { Place } from '../src/services/apiTypes';
import { test as base } from './phone';

/** Reads the results on screen, and the server's record of each. */
class Results {
  private readonly placeByName = new Map<string, Place>();

  constructor(private readonly page: Page) {
    page.on('requestfinished', async request => {
      if (new URL(request.url()).pathname === '/places') {
        const places = await (await request.response()).json();
        places.forEach(place => this.placeByName.set(place.name, place));
      }
    });
  }

  getCards() {
    return this.page.getByRole('button', { name: /^[123]\. / });
  }

  getPins() {
    return this.page.getByRole('button', { name: /^Pin [123], / });
  }

  /** Waits for three cards and returns their places in rank order. */
  readCardPlaces() {
    return this.readPlaces(/^Go to /);
  }

  /** Waits for three pins and returns their places. */
  readPinPlaces() {
    return this.readPlaces(/^Pin [123], /);
  }

  private async readPlaces(labelPrefix: RegExp) {
    const buttons = this.page.getByRole('button', { name: labelPrefix });
    await expect(buttons).toHaveCount(3);
    const labels = await buttons.evaluateAll(elements =>
      elements.map(({ ariaLabel }) => ariaLabel),
    );
    return labels.map(label => this.placeByName.get(label.replace(labelPrefix, '')));
  }
}

export const test = base.extend<{ results: Results }>({
  results: ({ page }, runTest) => runTest(new Results(page)),
});

export function buildAppleMapsUrl({ lat, lng }: Place) {
  return `maps://?daddr=${lat},${lng}`;
}
