import type { Amenity, Intent, Place } from '../services/apiTypes';
import { splitAddress } from './formatting';
import { AMENITY_LABELS, formatDietOptions, formatType, getSpecificTypes } from './labels';
import { capitalizeFirstLetter, compactTexts, normalizeText, splitAlternatives } from './text';
import type { Candidate, RankedResult } from './types';
import { describeOwnCriteria } from './unmetCriteria';

/** The number of characters that fit beside the Go button of a card. */
const MAX_LINE_LENGTH = 30;
const DISTANCE_ORDINALS = ['closest', 'second closest', 'a longer trip'];

/** The amenities worth a mention when the request names none, most notable first. */
const NOTABLE_AMENITIES: Amenity[] = [
  'outdoor_seating',
  'drive_through',
  'live_music',
  'dog_friendly',
  'kid_friendly',
  'parking',
  'delivery',
  'takeaway',
  'wifi',
];

/** Numbers `candidates` and gives each a reason that its record supports and the others' do not. */
export function explainCandidates(candidates: Candidate[], intent: Intent): RankedResult[] {
  const places = candidates.map(candidate => candidate.place);
  return candidates.map((candidate, index) => {
    const others = candidates.filter(other => other !== candidate);
    const warnings = describeOwnCriteria(candidate.place, places);
    return {
      ...candidate,
      rank: index + 1,
      reason:
        warnings.join(' · ') || capitalizeFirstLetter(describeMatch(candidate, others, intent)),
      isReasonWarning: warnings.length > 0,
    };
  });
}

function describeMatch(candidate: Candidate, others: Candidate[], intent: Intent): string {
  const { place } = candidate;
  const category = formatType(getMatchedType(place, intent));
  const confirmations = getConfirmations(place, intent);
  if (others.length === 0) {
    const traits =
      confirmations.length > 0 ? confirmations : [category, getTraits(place, intent)[0]];
    return joinFacts(traits);
  }
  const superlative = findSuperlative(candidate, others, intent);
  if (superlative !== null && confirmations.length === 0) {
    const scope = others.length === 1 ? 'of the two' : 'of the three';
    const reason = `${superlative} ${category} ${scope}`;
    return reason.length <= MAX_LINE_LENGTH ? reason : `${superlative} ${scope}`;
  }
  const distinction = superlative ?? findDistinction(candidate, others, intent);
  return joinFacts([confirmations[0] ?? category, distinction]);
}

/** Separates `facts` with commas, except in "Ramen on Oak St". */
function joinFacts(facts: (string | undefined)[]): string {
  return compactTexts(facts).join(', ').replace(', on ', ' on ');
}

/** Returns the type of `place` that the request names, else its most specific type. */
function getMatchedType(place: Place, { cuisine, keywords }: Intent): string {
  const terms = compactTexts([cuisine, ...keywords])
    .flatMap(splitAlternatives)
    .map(toSingularTerm);
  const types = getSpecificTypes(place);
  return types.find(type => terms.includes(toSingularTerm(type))) ?? types[0] ?? 'restaurant';
}

function toSingularTerm(text: string): string {
  return normalizeText(text).replace(/s$/, '');
}

/** Returns the requested diets and amenities that the record confirms. */
function getConfirmations(place: Place, intent: Intent): string[] {
  const diets = place.dietary.includes('vegan') ? [...place.dietary, 'vegetarian'] : place.dietary;
  return [
    ...intent.dietary.filter(diet => diets.includes(diet)).map(formatDietOptions),
    ...getAmenityLabels(place, intent.amenities),
  ];
}

function getAmenityLabels(place: Place, amenities: Amenity[]): string[] {
  return amenities
    .filter(amenity => place.amenities.includes(amenity))
    .map(amenity => AMENITY_LABELS[amenity]);
}

/** A comparison counts only when every record has the value and none ties with `candidate`. */
function findSuperlative(candidate: Candidate, others: Candidate[], intent: Intent): string | null {
  const hasExtreme = (sign: 1 | -1, getValue: (candidate: Candidate) => number | null) => {
    const value = getValue(candidate);
    return others
      .map(getValue)
      .every(other => value !== null && other !== null && Math.sign(value - other) === sign);
  };
  const isClosest = hasExtreme(-1, ({ distanceM }) => distanceM);
  const superlatives = compactTexts([
    intent.sortBy === 'distance' && isClosest && 'closest',
    hasExtreme(1, ({ place }) => place.rating) && 'top-rated',
    isClosest && 'closest',
    hasExtreme(-1, ({ place }) => place.priceLevel) && 'cheapest',
    hasExtreme(1, ({ place }) => place.reviewCount) && 'most reviewed',
  ]);
  return superlatives[0] ?? null;
}

/** Returns a trait that none of `others` has. The order by distance always differs. */
function findDistinction(candidate: Candidate, others: Candidate[], intent: Intent): string {
  const otherTraits = others.flatMap(other => getTraits(other.place, intent));
  const nearerCount = others.filter(other => other.distanceM < candidate.distanceM).length;
  return (
    getTraits(candidate.place, intent).find(trait => !otherTraits.includes(trait)) ??
    DISTANCE_ORDINALS[nearerCount] ??
    'nearby'
  );
}

/** Returns facts from the record, most useful first. */
function getTraits(place: Place, intent: Intent): string[] {
  const matchedType = getMatchedType(place, intent);
  const [mainType = matchedType] = getSpecificTypes(place);
  const streetName = getStreetName(place.address);
  return compactTexts([
    place.openNow && place.closesAt === null && 'open 24 hours',
    isOpenLate(place) && 'open late',
    mainType !== matchedType && `also ${formatType(mainType)}`,
    ...place.dietary.map(formatDietOptions),
    ...getAmenityLabels(place, NOTABLE_AMENITIES),
    place.openNow && 'open now',
    streetName !== null && `on ${streetName}`,
  ]);
}

function isOpenLate({ openNow, closingTime }: Place): boolean {
  return (
    openNow === true && closingTime !== null && (closingTime >= '23:00' || closingTime <= '05:00')
  );
}

/** Without a house number, the first part of an address may be a city, so it does not count. */
function getStreetName(address: string): string | null {
  const { street } = splitAddress(address);
  const name = street.replace(/^\d+[a-z]?(-\d+)? /i, '');
  return name === street ? null : name;
}
