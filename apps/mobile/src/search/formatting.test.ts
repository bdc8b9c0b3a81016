import { METRIC_FORMAT, US_FORMAT } from '../../test/builders';
import {
  formatClockTime,
  formatDistance,
  formatHistoryTime,
  formatRating,
  formatReviewCount,
  formatSpokenDistance,
  getDisplayFormat,
  splitAddress,
} from './formatting';

test.each([
  ['auto', 'US', 'mi'],
  ['auto', 'GB', 'mi'],
  ['auto', 'CA', 'km'],
  ['km', 'US', 'km'],
  ['mi', 'DE', 'mi'],
] as const)('the unit setting %s in %s gives %s', (unit, countryCode, expected) => {
  expect(getDisplayFormat({ unit }, { countryCode, uses24HourClock: false }).unit).toBe(expected);
});

test.each([
  [0, 'mi', '10 ft'],
  [137, 'mi', '450 ft'],
  [161, 'mi', '0.1 mi'],
  [1609, 'mi', '1 mi'],
  [20_000, 'mi', '12 mi'],
  [204, 'km', '200 m'],
  [998, 'km', '1 km'],
  [2540, 'km', '2.5 km'],
] as const)('%i m in %s reads "%s"', (distanceM, unit, expected) => {
  expect(formatDistance(distanceM, unit)).toBe(expected);
});

test.each([
  [137, 'mi', '450 feet'],
  [1609, 'mi', '1 mile'],
  [204, 'km', '200 meters'],
  [2540, 'km', '2.5 kilometers'],
] as const)('%i m in %s is spoken as "%s"', (distanceM, unit, expected) => {
  expect(formatSpokenDistance(distanceM, unit)).toBe(expected);
});

test.each([
  ['00:00', '12 AM'],
  ['07:05', '7:05 AM'],
  ['12:30', '12:30 PM'],
  ['23:00', '11 PM'],
])('%s reads "%s" on a 12-hour clock', (clockTime, expected) => {
  expect(formatClockTime(clockTime, US_FORMAT)).toBe(expected);
});

test('a time is unchanged on a 24-hour clock', () => {
  expect(formatClockTime('23:00', METRIC_FORMAT)).toBe('23:00');
});

test('a rating has one decimal', () => {
  expect(formatRating(4)).toBe('4.0');
});

test('a review count has thousands separators', () => {
  expect(formatReviewCount(1204)).toBe('1,204');
});

test('an address splits after the street', () => {
  expect(splitAddress('12 Oak St, New York, NY')).toEqual({
    street: '12 Oak St',
    locality: 'New York, NY',
  });
});

test.each([
  ['2027-01-08T17:59:30', 'Just now'],
  ['2027-01-08T17:58:00', '2 min ago'],
  ['2027-01-08T09:30:00', '8 hr ago'],
  ['2027-01-07T23:00:00', 'Yesterday'],
  ['2027-01-05T12:00:00', 'Tue'],
  ['2027-01-01T12:00:00', 'Jan 1'],
])('a search at %s reads "%s" on January 8 at 18:00', (createdAt, expected) => {
  expect(formatHistoryTime(createdAt, new Date('2027-01-08T18:00:00'))).toBe(expected);
});
