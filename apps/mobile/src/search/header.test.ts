import { CHICAGO } from '../../dev/fixedPlaces';
import {
  buildIntent,
  buildResults,
  buildSearch,
  METRIC_FORMAT,
  US_FORMAT,
  type PlaceOverrides,
} from '../../test/builders';
import type { Intent } from '../services/apiTypes';
import { describeRequest, getSearchNotes } from './header';

const CHICAGO_ORIGIN = { ...CHICAGO, name: 'Chicago' };

function describeIntent(intent: Partial<Intent>) {
  return describeRequest(buildSearch({ intent: buildIntent(intent) }), US_FORMAT);
}

test.each<[string, Partial<Intent>]>([
  ['Bubble tea', { cuisine: 'bubble tea' }],
  ['Thai, curry', { cuisine: 'thai', keywords: ['curry'] }],
  ['Pizza or Thai', { cuisine: 'pizza / thai' }],
  ['Ramen Ten', { keywords: ['ramen ten'] }],
  ['Places to eat', {}],
])('the title is "%s" for %j', (expected, intent) => {
  expect(describeIntent(intent).title).toBe(expected);
});

describe('filters', () => {
  test.each<[string, Partial<Intent>]>([
    ['no pizza', { excludedTerms: ['pizza'] }],
    ['gluten-free', { dietary: ['gluten_free'] }],
    ['drive-thru', { amenities: ['drive_through'] }],
    ['$', { maxPriceLevel: 1 }],
    ['$–$$', { maxPriceLevel: 2 }],
    ['$$$–$$$$', { minPriceLevel: 3 }],
    ['4.5+ stars', { minRating: 4.5 }],
    ['open now', { openNow: true }],
    ['open late', { openLate: true }],
    ['open Sunday at 7 AM', { openAt: 'sunday 07:00' }],
    ['open until 11 PM', { openAt: '22:59' }],
    ['open today', { openAt: 'today' }],
    ['open at 11:30 PM', { openAt: '23:30' }],
    ['within 2 mi', { radiusKm: 3.219, distancePreference: 'near' }],
    ['nearby', { distancePreference: 'near' }],
    ['closest', { sortBy: 'distance', distancePreference: 'near' }],
  ])('show "%s" for %j', (expected, intent) => {
    expect(describeIntent(intent).filters).toEqual([expected]);
  });

  test('name the location that was found', () => {
    const intent = buildIntent({ locationQuery: 'chicago' });
    const search = buildSearch({ intent, origin: CHICAGO_ORIGIN });
    expect(describeRequest(search, US_FORMAT).filters).toEqual(['near Chicago']);
  });

  test('omit a location that was not found', () => {
    const intent = buildIntent({ locationQuery: 'atlantis' });
    const search = buildSearch({ intent, unknownLocation: 'atlantis' });
    expect(describeRequest(search, US_FORMAT).filters).toEqual([]);
  });
});

describe('notes', () => {
  const getNotes = (search: ReturnType<typeof buildSearch>, ...places: PlaceOverrides[]) =>
    getSearchNotes(search, buildResults(...places), METRIC_FORMAT);

  test('state what the data cannot answer', () => {
    const intent = buildIntent({ unsupportedTerms: ['romantic', 'on my way'] });
    expect(getNotes(buildSearch({ intent }))).toEqual(['Couldn’t check: romantic, on my way']);
  });

  test.each([
    ['Kumo Tacos', []],
    ['Casa Verde', ['Couldn’t check: kumo']],
  ])('state an unknown word of a name only when no result has it: %s', (name, expectedNotes) => {
    const intent = buildIntent({ keywords: ['kumo tacos'], unsupportedTerms: ['kumo'] });
    expect(getNotes(buildSearch({ intent }), { name })).toEqual(expectedNotes);
  });

  test('state an unknown location', () => {
    expect(getNotes(buildSearch({ unknownLocation: 'atlantis' }))).toEqual([
      'Couldn’t find “atlantis”, so we looked near you',
    ]);
  });

  test('state a criterion that all results fail', () => {
    const place: PlaceOverrides = { unmetCriteria: [{ kind: 'price_unknown' }] };
    expect(getNotes(buildSearch(), place, place, place)).toEqual(['No price data here']);
  });

  test('omit a criterion that one result meets', () => {
    expect(getNotes(buildSearch(), { unmetCriteria: [{ kind: 'price_unknown' }] }, {})).toEqual([]);
  });

  test('state the doubled radius when a result lies beyond the requested one', () => {
    const search = buildSearch({ requestedRadiusKm: 1, searchedRadiusKm: 2 });
    expect(getNotes(search, { distanceM: 400 }, { distanceM: 1600 })).toEqual([
      'Few matches within 1 km, so we looked up to 2 km',
    ]);
  });

  test('omit a doubled radius that added no result', () => {
    const search = buildSearch({ requestedRadiusKm: 1, searchedRadiusKm: 2 });
    expect(getNotes(search, { distanceM: 400 })).toEqual([]);
  });

  test('state an origin other than the device', () => {
    expect(getNotes(buildSearch({ origin: CHICAGO_ORIGIN }), {})).toEqual([
      'Distances are from Chicago',
    ]);
  });
});
