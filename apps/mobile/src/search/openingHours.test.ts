import {
  buildPlace,
  METRIC_FORMAT,
  NOW,
  US_FORMAT,
  type PlaceOverrides,
} from '../../test/builders';
import { getOpenStatus, getWeekHours } from './openingHours';

const FRIDAY_INDEX = 4;

function buildFridayHours(...intervals: [string, string][]) {
  return intervals.map(([startTime, endTime]) => ({
    weekdayIndex: FRIDAY_INDEX,
    startTime,
    endTime,
  }));
}

describe('the open status on Friday at 18:00', () => {
  const getStatus = (place: PlaceOverrides, format = US_FORMAT) =>
    getOpenStatus(buildPlace(place), NOW, format);
  const closeAt = (time: string) => ({ openNow: true, closesAt: `2027-01-${time}:00-05:00` });
  const openAt = (time: string) => ({ openNow: false, opensAt: `2027-01-${time}:00-05:00` });

  test.each<[string, string | null, string, PlaceOverrides]>([
    ['Hours unknown', null, 'unknown', { openNow: null }],
    ['Open', '24 hours', 'open', { openNow: true }],
    ['Open', 'until 7:01 PM', 'open', closeAt('08T19:01')],
    ['Open', 'until 2 AM', 'open', closeAt('09T02:00')],
    ['Open', 'until Sun 10 PM', 'open', closeAt('10T22:00')],
    ['Closes soon', '7 PM', 'closing_soon', closeAt('08T19:00')],
    ['Closes in 10 min', '6:10 PM', 'closing_soon', closeAt('08T18:10')],
    ['Closed', 'opens 6 AM', 'closed', openAt('09T06:00')],
    ['Closed', 'opens Mon 11 AM', 'closed', openAt('11T11:00')],
    ['Closed', null, 'closed', { openNow: false }],
  ])('can be "%s" with the detail %j', (label, detail, kind, place) => {
    expect(getStatus(place)).toEqual({ kind, label, detail });
  });

  test('follows a 24-hour clock', () => {
    expect(getStatus(closeAt('08T23:00'), METRIC_FORMAT).detail).toBe('until 23:00');
  });

  test('uses the time zone of the place', () => {
    const place = { ...closeAt('08T23:00'), timeZone: 'America/Los_Angeles' };
    expect(getStatus(place).detail).toBe('until 8 PM');
  });

  test('survives a time zone that the device does not know', () => {
    expect(getStatus({ ...closeAt('08T23:00'), timeZone: 'Mars/Olympus' }).label).toBe('Open');
  });

  test('is closed once the reported closing has passed', () => {
    const place = { ...closeAt('08T17:30'), weeklyHours: buildFridayHours(['11:00', '17:30']) };
    expect(getStatus(place).label).toBe('Closed');
  });

  test('is open once the reported opening has passed', () => {
    const place = { ...openAt('08T17:30'), weeklyHours: buildFridayHours(['17:30', '02:00']) };
    expect(getStatus(place).label).toBe('Open');
  });
});

describe('the week’s hours', () => {
  const getDays = (place: PlaceOverrides) => getWeekHours(buildPlace(place), NOW, US_FORMAT);

  test('are null when unknown', () => {
    expect(getDays({ weeklyHours: null })).toBeNull();
  });

  test('start with the current day at the place', () => {
    expect(getDays({ weeklyHours: [], timeZone: 'Asia/Tokyo' })?.[0]?.dayName).toBe('Saturday');
  });

  test.each([
    ['11:30 AM – 2:30 PM, 5 – 11 PM', buildFridayHours(['11:30', '14:30'], ['17:00', '23:00'])],
    ['9 AM – 2 AM', buildFridayHours(['09:00', '02:00'])],
    ['Open 24 hours', buildFridayHours(['00:00', '00:00'])],
    ['Closed', []],
  ])('can read "%s"', (hours, weeklyHours) => {
    expect(getDays({ weeklyHours })?.[0]).toEqual({ dayName: 'Friday', hours });
  });
});
