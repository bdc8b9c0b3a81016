import type { Place, UnmetCriterion } from '../services/apiTypes';
import { AMENITY_LABELS } from './labels';
import { capitalizeFirstLetter } from './text';

type Scope = 'onePlace' | 'allPlaces';

const CRITERION_TEXTS: Record<UnmetCriterion['kind'], Record<Scope, string>> = {
  partial_match: { onePlace: 'Only a partial match', allPlaces: 'Only partial matches here' },
  amenity_unknown: { onePlace: 'not confirmed', allPlaces: 'not confirmed for any of these' },
  hours_unknown: { onePlace: 'Hours not confirmed', allPlaces: 'No opening hours here' },
  rating_unknown: { onePlace: 'Rating not confirmed', allPlaces: 'No ratings here' },
  price_unknown: { onePlace: 'Price not confirmed', allPlaces: 'No price data here' },
  price_too_high: { onePlace: 'Pricier than you asked', allPlaces: 'All pricier than you asked' },
  price_too_low: { onePlace: 'Cheaper than you asked', allPlaces: 'All cheaper than you asked' },
  closed_now: { onePlace: 'Closed right now', allPlaces: 'All closed right now' },
};

/** Describes the criteria that all of `places` fail. The header states them once. */
export function describeSharedCriteria(places: Place[]): string[] {
  return (places[0]?.unmetCriteria ?? [])
    .filter(criterion => isSharedCriterion(criterion, places))
    .map(criterion => describeCriterion(criterion, 'allPlaces'));
}

/** Describes the criteria that `place` fails and the header does not state. */
export function describeOwnCriteria(place: Place, places: Place[]): string[] {
  return place.unmetCriteria
    .filter(criterion => !isSharedCriterion(criterion, places))
    .map(criterion => describeCriterion(criterion, 'onePlace'));
}

function isSharedCriterion({ kind, amenity }: UnmetCriterion, places: Place[]): boolean {
  return (
    places.length > 1 &&
    places.every(place =>
      place.unmetCriteria.some(other => other.kind === kind && other.amenity === amenity),
    )
  );
}

function describeCriterion({ kind, amenity }: UnmetCriterion, scope: Scope): string {
  const text = CRITERION_TEXTS[kind][scope];
  return capitalizeFirstLetter(amenity ? `${AMENITY_LABELS[amenity]} ${text}` : text);
}
