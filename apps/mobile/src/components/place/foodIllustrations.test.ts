import bubbleTea from '@iconify-icons/noto/bubble-tea';
import plate from '@iconify-icons/noto/fork-and-knife-with-plate';
import sandwich from '@iconify-icons/noto/sandwich';
import sushi from '@iconify-icons/noto/sushi';
import taco from '@iconify-icons/noto/taco';
import { buildIntent } from '../../../test/builders';
import { getIntentIllustration, getTypeIllustration } from './foodIllustrations';

test('a place gets the illustration of its most specific illustrated type', () => {
  expect(getTypeIllustration(['regional', 'sushi', 'japanese'])).toBe(sushi);
});

test('a place without an illustrated type gets a plate', () => {
  expect(getTypeIllustration(['restaurant'])).toBe(plate);
});

test.each([
  ['sandwiches', sandwich],
  ['bubble tea', bubbleTea],
  ['chicken tacos', taco],
])('the request "%s" gets the illustration of its food', (cuisine, expectedIllustration) => {
  expect(getIntentIllustration(buildIntent({ cuisine }))).toBe(expectedIllustration);
});
