import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format as formatDate } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import type { OpeningInterval, Place } from '../services/apiTypes';
import { formatClockTime } from './formatting';
import type { DisplayFormat } from './types';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MINUTES_PER_DAY = 24 * 60;
const CLOSING_SOON_MINUTES = 60;
const COUNTDOWN_MINUTES = 30;

export interface OpenStatus {
  kind: 'open' | 'closing_soon' | 'closed' | 'unknown';
  label: string;
  detail: string | null;
}

export interface DayHours {
  dayName: string;
  hours: string;
}

export function getOpenStatus(place: Place, now: Date, format: DisplayFormat): OpenStatus {
  if (place.openNow === null) {
    return { kind: 'unknown', label: 'Hours unknown', detail: null };
  }
  const changesAt = place.openNow ? place.closesAt : place.opensAt;
  if (changesAt === null) {
    return createStatus(place.openNow, place.openNow ? '24 hours' : null);
  }
  // Results can stay on screen past the closing or opening that the server reported.
  if (new Date(changesAt) <= now) {
    return createStatus(isOpenAt(place, now), null);
  }
  const time = formatUpcomingTime(place, new Date(changesAt), now, format);
  const minuteCount = getMinutesUntilEarlyClosing(place, now);
  if (minuteCount !== null) {
    const label = minuteCount <= COUNTDOWN_MINUTES ? `Closes in ${minuteCount} min` : 'Closes soon';
    return { kind: 'closing_soon', label, detail: time };
  }
  return createStatus(place.openNow, `${place.openNow ? 'until' : 'opens'} ${time}`);
}

/** Returns null unless `place` closes within the next hour. */
export function getMinutesUntilEarlyClosing(place: Place, now: Date): number | null {
  if (place.closesAt === null) {
    return null;
  }
  const minuteCount = differenceInMinutes(place.closesAt, now, { roundingMethod: 'ceil' });
  return minuteCount > 0 && minuteCount <= CLOSING_SOON_MINUTES ? minuteCount : null;
}

/** Returns seven days, starting with the place's current day. Null when the hours are unknown. */
export function getWeekHours(place: Place, now: Date, format: DisplayFormat): DayHours[] | null {
  const { weeklyHours } = place;
  if (weeklyHours === null) {
    return null;
  }
  const days = DAY_NAMES.map((dayName, weekdayIndex) => {
    const intervals = weeklyHours
      .filter(interval => interval.weekdayIndex === weekdayIndex)
      .map(interval => formatInterval(interval, format));
    return { dayName, hours: intervals.join(', ') || 'Closed' };
  });
  const todayIndex = getISODay(toPlaceTime(place, now)) - 1;
  return [...days.slice(todayIndex), ...days.slice(0, todayIndex)];
}

function createStatus(isOpen: boolean, detail: string | null): OpenStatus {
  return isOpen
    ? { kind: 'open', label: 'Open', detail }
    : { kind: 'closed', label: 'Closed', detail };
}

function isOpenAt(place: Place, instant: Date): boolean {
  const localDate = toPlaceTime(place, instant);
  const time = formatDate(localDate, 'HH:mm');
  const dayIndex = getISODay(localDate) - 1;
  return (place.weeklyHours ?? []).some(({ weekdayIndex, startTime, endTime }) => {
    const endsNextDay = endTime <= startTime;
    return weekdayIndex === dayIndex
      ? time >= startTime && (endsNextDay || time < endTime)
      : (weekdayIndex + 1) % 7 === dayIndex && endsNextDay && time < endTime;
  });
}

/** Adds the weekday where the time alone would be read as an earlier one. */
function formatUpcomingTime(place: Place, instant: Date, now: Date, format: DisplayFormat): string {
  const localDate = toPlaceTime(place, instant);
  const time = formatClockTime(formatDate(localDate, 'HH:mm'), format);
  return differenceInMinutes(instant, now) < MINUTES_PER_DAY
    ? time
    : `${formatDate(localDate, 'EEE')} ${time}`;
}

function formatInterval({ startTime, endTime }: OpeningInterval, format: DisplayFormat): string {
  if (startTime === '00:00' && endTime === '00:00') {
    return 'Open 24 hours';
  }
  const start = formatClockTime(startTime, format);
  const end = formatClockTime(endTime, format);
  const isWithinHalfDay = startTime < endTime && (endTime < '12:00' || startTime >= '12:00');
  return `${isWithinHalfDay ? start.replace(/ [AP]M$/, '') : start} – ${end}`;
}

/**
 * Returns a date whose local fields are the time at `place`. Hermes rejects some valid time zone
 * names, and the device's time zone then applies.
 */
function toPlaceTime({ timeZone }: Place, instant: Date): Date {
  const zonedDate = timeZone === null ? instant : toZonedTime(instant, timeZone);
  return isValid(zonedDate) ? zonedDate : instant;
}
