import {
  buildIntent,
  buildPlace,
  buildResult,
  buildResults,
  buildSearch,
  NOW,
  US_FORMAT,
  type PlaceOverrides,
} from '../../test/builders';
import { createDetailsReply, createOutcomeReply } from './replies';

function createReply(places: PlaceOverrides[], search = buildSearch()) {
  const results = buildResults(...places);
  return createOutcomeReply(
    { status: 'results', search, results, remainingCandidates: [] },
    NOW,
    US_FORMAT,
  );
}

test('results are read with number, name, known rating and distance', () => {
  const reply = createReply([
    { name: 'Ramen Ten', rating: 4.7, distanceM: 480 },
    { name: 'Kumo', rating: 4, distanceM: 137 },
    { name: 'Hachi', distanceM: 1609 },
  ]);
  expect(reply).toEqual({
    statement:
      'Number 1: Ramen Ten, 4.7 stars, 0.3 miles. Number 2: Kumo, 4 stars, 450 feet. ' +
      'Number 3: Hachi, 1 mile.',
    question: 'Which one?',
  });
});

test('branches of one chain are read with their streets', () => {
  const reply = createReply([
    { address: '12 Oak St, New York' },
    { address: '3 Elm St, New York' },
  ]);
  expect(reply.statement).toMatch(/Ramen Ten on Oak St, .* Ramen Ten on Elm St, /);
});

test('an early closing is read', () => {
  const reply = createReply([{ openNow: true, closesAt: '2027-01-08T18:10:00-05:00' }]);
  expect(reply.statement).toContain('Closes in 10 minutes.');
});

test('an unmet criterion is read after its result', () => {
  const reply = createReply([{}, { name: 'Kumo', unmetCriteria: [{ kind: 'price_too_high' }] }]);
  expect(reply.statement).toContain('Kumo, 0.3 miles. Pricier than you asked.');
});

test('an unsupported term is read', () => {
  const search = buildSearch({ intent: buildIntent({ unsupportedTerms: ['on my way'] }) });
  expect(createReply([{}], search).statement).toContain('Couldn’t check: on my way.');
});

test('a single result comes with an offer of directions', () => {
  expect(createReply([{}])).toMatchObject({
    question: 'Want directions?',
    offeredCommand: { action: 'directions', result: { rank: 1 } },
  });
});

test('details are read from the record', () => {
  const place = buildPlace({
    types: ['ramen'],
    rating: 4.7,
    priceLevel: 2,
    amenities: ['outdoor_seating'],
    address: '12 Oak St, New York',
    openNow: true,
    closesAt: '2027-01-08T23:00:00-05:00',
  });
  expect(createDetailsReply(buildResult({ place }), NOW, US_FORMAT).statement).toBe(
    'Ramen Ten, 4.7 stars, 0.3 miles away. Ramen, outdoor seating. Moderate. Open until 11 PM. 12 Oak St.',
  );
});
