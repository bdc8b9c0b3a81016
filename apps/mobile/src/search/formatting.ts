import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format as formatDate } from 'date-fns/format';
import { formatCount } from './text';
import type { DisplayFormat, DistanceUnit } from './types';

const METERS_PER_UNIT = { mi: 1609.344, km: 1000, ft: 0.3048, m: 1 };
const MILE_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM'];
const PRICE_LEVEL_NAMES = ['Inexpensive', 'Moderate', 'Pricey', 'High-end'];

interface Length {
  value: number;
  unit: keyof typeof METERS_PER_UNIT;
}

export function getDisplayFormat(
  settings: { unit: DistanceUnit | 'auto' },
  locale: { countryCode: string; uses24HourClock: boolean },
): DisplayFormat {
  const localeUnit = MILE_COUNTRY_CODES.includes(locale.countryCode) ? 'mi' : 'km';
  return {
    unit: settings.unit === 'auto' ? localeUnit : settings.unit,
    uses24HourClock: locale.uses24HourClock,
  };
}

/** Rounds to feet or meters when short, to one decimal under 10, and to an integer from there. */
function roundDistance(distanceM: number, unit: DistanceUnit): Length {
  const shortUnit = unit === 'mi' ? 'ft' : 'm';
  const shortValue = Math.max(10, Math.round(distanceM / METERS_PER_UNIT[shortUnit] / 10) * 10);
  if (shortValue < (unit === 'mi' ? 528 : 1000)) {
    return { value: shortValue, unit: shortUnit };
  }
  const value = distanceM / METERS_PER_UNIT[unit];
  return { value: Number(value.toFixed(value < 10 ? 1 : 0)), unit };
}

export function formatDistance(distanceM: number, distanceUnit: DistanceUnit): string {
  const { value, unit } = roundDistance(distanceM, distanceUnit);
  return `${value} ${unit}`;
}

/** Spells the unit out, because speech synthesizers misread its abbreviation. */
export function formatSpokenDistance(distanceM: number, distanceUnit: DistanceUnit): string {
  const { value, unit } = roundDistance(distanceM, distanceUnit);
  return unit === 'ft'
    ? `${value} feet`
    : formatCount(value, { mi: 'mile', km: 'kilometer', m: 'meter' }[unit]);
}

export function formatRadius(radiusKm: number, unit: DistanceUnit): string {
  return formatDistance(radiusKm * 1000, unit);
}

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

export function formatReviewCount(reviewCount: number): string {
  return reviewCount.toLocaleString('en-US');
}

export function formatPriceLevel(priceLevel: number): string {
  return '$'.repeat(priceLevel);
}

export function describePriceLevel(priceLevel: number): string {
  return PRICE_LEVEL_NAMES[priceLevel - 1] ?? '';
}

/** Formats `clockTime`, given as `HH:mm`, as "23:00", "11 PM" or "11:30 PM". */
export function formatClockTime(clockTime: string, format: DisplayFormat): string {
  if (format.uses24HourClock) {
    return clockTime;
  }
  const hour = Number(clockTime.slice(0, 2)) % 24;
  const minutes = clockTime.endsWith(':00') ? '' : clockTime.slice(2);
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Either part is empty when `address` lacks it. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = '', ...localityParts] = address.split(',').map(part => part.trim());
  return { street, locality: localityParts.join(', ') };
}

/** Without a house number, the first part of an address may be a city, so it does not count. */
export function getStreetName(address: string): string | null {
  const { street } = splitAddress(address);
  const name = street.replace(/^\d+[a-z]?(-\d+)? /i, '');
  return name === street ? null : name;
}

export function formatHistoryTime(createdAt: string, now: Date): string {
  const date = new Date(createdAt);
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  if (minuteCount < 60) {
    return minuteCount < 1 ? 'Just now' : `${minuteCount} min ago`;
  }
  if (dayCount < 2) {
    return dayCount === 0 ? `${Math.floor(minuteCount / 60)} hr ago` : 'Yesterday';
  }
  return formatDate(date, dayCount < 7 ? 'EEE' : 'MMM d');
}
