import fc from 'fast-check';
import { NEW_YORK } from '../../dev/fixedPlaces';
import { buildIntent, buildPlace, type PlaceOverrides } from '../../test/builders';
import { placeListArbitrary, PROPERTY_SEED } from '../../test/arbitraries';
import { rankPlaces, type RankingOptions } from './ranking';

const OPTIONS: RankingOptions = {
  intent: buildIntent(),
  origin: NEW_YORK,
  radiusKm: 5,
  relevance: {},
};

function getScore(place: PlaceOverrides, options: Partial<RankingOptions> = {}): number {
  return rankPlaces([buildPlace(place)], { ...OPTIONS, ...options })[0]?.score ?? NaN;
}

function rankNames(places: PlaceOverrides[], options: Partial<RankingOptions> = {}): string[] {
  return rankPlaces(places.map(buildPlace), { ...OPTIONS, ...options }).map(
    ({ place }) => place.name,
  );
}

describe('score', () => {
  test('weighs relevance, rating, distance and price', () => {
    const score = getScore({ placeId: 'a', rating: 4, distanceM: 1000 }, { relevance: { a: 0.6 } });
    expect(score).toBeCloseTo(0.35 * 0.6 + 0.3 * 0.8 + 0.2 * 0.8 + 0.15, 4);
  });

  test('counts a missing rating as 3', () => {
    expect(getScore({ rating: null })).toBe(getScore({ rating: 3 }));
  });

  test('counts a missing relevance as 0.5', () => {
    expect(getScore({ placeId: 'a' })).toBe(getScore({ placeId: 'a' }, { relevance: { a: 0.5 } }));
  });

  test.each([
    [2, 1],
    [3, 0.3],
    [null, 0.3],
  ])('gives price level %s a fit of %s under a maximum of 2', (priceLevel, expectedFit) => {
    const score = getScore({ priceLevel }, { intent: buildIntent({ maxPriceLevel: 2 }) });
    expect(getScore({ priceLevel }) - score).toBeCloseTo(0.15 * (1 - expectedFit), 6);
  });

  test('has no negative distance term', () => {
    expect(getScore({ distanceM: 9000 })).toBe(getScore({ distanceM: 5001 }));
  });
});

describe('order', () => {
  const nearAndBetter = [
    { name: 'Near', rating: 3.8, distanceM: 200 },
    { name: 'Better', rating: 4.8, distanceM: 1000 },
  ];

  test('puts the higher score first', () => {
    expect(rankNames(nearAndBetter)).toEqual(['Better', 'Near']);
  });

  test('ignores the score for "closest"', () => {
    const intent = buildIntent({ sortBy: 'distance' });
    expect(rankNames(nearAndBetter, { intent })).toEqual(['Near', 'Better']);
  });

  test('puts a place within the budget before a higher score above it', () => {
    const places: PlaceOverrides[] = [
      {
        name: 'Costly',
        priceLevel: 4,
        rating: 4.9,
        distanceM: 200,
        unmetCriteria: [{ kind: 'price_too_high' }],
      },
      { name: 'Cheap', priceLevel: 1, rating: 4, distanceM: 3000 },
    ];
    const intent = buildIntent({ maxPriceLevel: 2 });
    expect(rankNames(places, { intent })).toEqual(['Cheap', 'Costly']);
  });

  test('gives a tie to the nearer place', () => {
    const places = [
      { name: 'Farther', distanceM: 7000 },
      { name: 'Nearer', distanceM: 6000 },
    ];
    expect(rankNames(places)).toEqual(['Nearer', 'Farther']);
  });
});

describe('for any places', () => {
  const parameters = { seed: PROPERTY_SEED };

  test('every score is between 0 and 1', () => {
    const property = fc.property(placeListArbitrary, places => {
      const scores = rankPlaces(places, OPTIONS).map(candidate => candidate.score);
      expect(scores.filter(score => !(score >= 0 && score <= 1))).toEqual([]);
    });
    fc.assert(property, parameters);
  });

  test('the order of the input has no effect', () => {
    const property = fc.property(placeListArbitrary, places => {
      expect(rankNames([...places].reverse())).toEqual(rankNames(places));
    });
    fc.assert(property, parameters);
  });

  test('the number of unmet criteria never decreases', () => {
    const property = fc.property(placeListArbitrary, places => {
      const counts = rankPlaces(places, OPTIONS).map(({ place }) => place.unmetCriteria.length);
      expect(counts).toEqual(places.map(place => place.unmetCriteria.length).sort());
    });
    fc.assert(property, parameters);
  });

  test('a better rating never lowers a place', () => {
    const property = fc.property(placeListArbitrary, fc.nat(4), (places, rating) => {
      const getIndex = (ownRating: number) =>
        rankNames([...places, { name: 'Subject', rating: ownRating }]).indexOf('Subject');
      expect(getIndex(rating + 1)).toBeLessThanOrEqual(getIndex(rating));
    });
    fc.assert(property, parameters);
  });
});
