import { buildPlace } from '../../test/builders';
import { formatType, getPlaceCategory, getPlaceTags } from './labels';

test.each([
  ['ice_cream', 'ice cream'],
  ['middle_eastern', 'Middle Eastern'],
  ['burger', 'burgers'],
  ['cafe', 'café'],
])('the type %s reads "%s"', (type, expected) => {
  expect(formatType(type)).toBe(expected);
});

test('the category of a place without a cuisine is Restaurant', () => {
  expect(getPlaceCategory(buildPlace({ types: [] }))).toBe('Restaurant');
});

test('the tags are the cuisines, diets and amenities', () => {
  const place = buildPlace({
    types: ['ramen', 'restaurant'],
    dietary: ['vegan'],
    amenities: ['takeaway'],
  });
  expect(getPlaceTags(place)).toEqual(['Ramen', 'Vegan options', 'Takeout']);
});
