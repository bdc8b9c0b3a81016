import { calculateDistanceM, getCompassDirection } from './distance';

test('the distance from the equator to a pole is a quarter of the circumference', () => {
  expect(calculateDistanceM({ lat: 0, lng: 10 }, { lat: 90, lng: 0 })).toBeCloseTo(10_007_557, -1);
});

test('a degree of longitude at latitude 60 is half of one at the equator', () => {
  expect(calculateDistanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, -1);
});

test('the distance crosses the antimeridian', () => {
  expect(calculateDistanceM({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 })).toBeCloseTo(
    1112,
    0,
  );
});

test.each([
  ['north', 60.01, 0.005],
  ['northeast', 60.01, 0.02],
  ['west', 60, -0.02],
  ['southwest', 59.99, -0.02],
])('the direction from 60, 0 is %s to %d, %d', (expected, lat, lng) => {
  expect(getCompassDirection({ lat: 60, lng: 0 }, { lat, lng })).toBe(expected);
});
