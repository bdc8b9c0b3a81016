import { FIXED_CITIES } from '../../dev/fixedPlaces';
import { buildSearch, METRIC_FORMAT, US_FORMAT } from '../../test/builders';
import { describeEmptySearch } from './messages';
import type { EmptyOutcome } from './types';

function buildEmptyOutcome(requestedRadiusKm: number): EmptyOutcome {
  const search = buildSearch({ requestedRadiusKm, searchedRadiusKm: requestedRadiusKm * 2 });
  return { status: 'empty', search, coverage: { isCovered: true, cities: FIXED_CITIES } };
}

test('the Empty state names the requested radius and offers to widen it', () => {
  expect(describeEmptySearch(buildEmptyOutcome(1), METRIC_FORMAT)).toEqual({
    title: 'No matches nearby',
    message: 'Nothing like that within 1\u00a0km of you.',
    canWiden: true,
    cities: [],
  });
});

test('the radius from Settings appears in both units for a user of miles', () => {
  expect(describeEmptySearch(buildEmptyOutcome(5), US_FORMAT).message).toContain(
    '5\u00a0km (3.1\u00a0mi)',
  );
});

test('a search at 25 km cannot be widened', () => {
  expect(describeEmptySearch(buildEmptyOutcome(25), METRIC_FORMAT).canWiden).toBe(false);
});

test('an area without data offers the covered cities instead of a wider search', () => {
  const outcome = { ...buildEmptyOutcome(5), coverage: { isCovered: false, cities: FIXED_CITIES } };
  expect(describeEmptySearch(outcome, METRIC_FORMAT)).toMatchObject({
    title: 'Not in this area yet',
    canWiden: false,
    cities: FIXED_CITIES,
  });
});
