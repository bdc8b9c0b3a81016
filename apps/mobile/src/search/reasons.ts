import type { Amenity, Intent, Place } from '../services/apiTypes';
import { getCompassDirection } from './distance';
import { getStreetName } from './formatting';
import { getSearchText } from './interpretation';
import { AMENITY_LABELS, formatDietOptions, formatType, getSpecificTypes } from './labels';
import { capitalizeFirstLetter, compactTexts, normalizeText } from './text';
import type { Candidate, CompletedSearch, RankedResult } from './types';
import { describeOwnCriteria } from './unmetCriteria';

/** The number of characters that fit beside the Go button of a card. */
const MAX_LINE_LENGTH = 30;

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

/** Numbers `candidates` and gives each a reason that its record supports and no other has. */
export function explainCandidates(
  candidates: Candidate[],
  search: CompletedSearch,
): RankedResult[] {
  const places = candidates.map(candidate => candidate.place);
  const usedReasons = new Set<string>();
  return candidates.map((candidate, index) => {
    const others = candidates.filter(other => other !== candidate);
    const warning = describeOwnCriteria(candidate.place, places).join(' · ');
    const options = listReasons(candidate, others, search).map(capitalizeFirstLetter);
    const reason = warning || options.find(option => !usedReasons.has(option)) || 'One more option';
    usedReasons.add(reason);
    const place = promoteMatchedType(candidate.place, search.intent);
    return { ...candidate, place, rank: index + 1, reason, isReasonWarning: warning !== '' };
  });
}

/** Returns the reasons that are true of `candidate`, most informative first. */
function listReasons(
  candidate: Candidate,
  others: Candidate[],
  { intent, origin }: CompletedSearch,
): string[] {
  const { place } = candidate;
  const confirmations = getConfirmations(place, intent);
  const [confirmation] = confirmations;
  if (confirmation && others.length === 0) {
    return [confirmations.join(', ')];
  }
  const superlative = others.length > 0 && findSuperlative(candidate, others, intent);
  if (superlative && !confirmation) {
    return [formatComparison(superlative, [candidate, ...others], intent)];
  }

  const statedTraits = [
    ...confirmations,
    ...others.flatMap(other => getTraits(other.place, intent)),
  ];
  const ownTraits = getTraits(place, intent).filter(trait => !statedTraits.includes(trait));
  const category = formatType(getMatchedType(place, intent));
  const streetName = getStreetName(place.address);
  const direction = `to the ${getCompassDirection(origin, place)}`;
  const positions = compactTexts([streetName && `on ${streetName}`, direction]);
  if (!confirmation) {
    return [
      ...ownTraits.map(trait => appendTrait(category, trait)),
      ...positions.map(position => `${category} ${position}`),
      `${category}, also ${direction}`,
    ];
  }
  return [
    ...compactTexts([superlative, category])
      .map(subject => appendTrait(subject, confirmation))
      .filter(reason => reason.length <= MAX_LINE_LENGTH),
    // Without its comma, "Outdoor seating, on Oak St" would claim where the seating is.
    ...[...ownTraits, ...positions, `also ${direction}`].map(fact => `${confirmation}, ${fact}`),
  ];
}

/** Formats "coffee with a drive-thru", or "coffee, open late" when `trait` is not a noun. */
function appendTrait(subject: string, trait: string): string {
  if (trait.startsWith(subject)) {
    return trait;
  }
  if (/^(open|also) |-friendly$/.test(trait)) {
    return `${subject}, ${trait}`;
  }
  return `${subject} with ${trait === AMENITY_LABELS.drive_through ? 'a ' : ''}${trait}`;
}

/** Formats "closest ramen of the three". The category must be singular and shared by all. */
function formatComparison(superlative: string, candidates: Candidate[], intent: Intent): string {
  const scope = candidates.length === 2 ? 'of the two' : 'of the three';
  const [category = '', ...otherCategories] = compactTexts(
    candidates.map(({ place }) => formatType(getMatchedType(place, intent))),
  );
  const reason = `${superlative} ${category} ${scope}`;
  return otherCategories.length === 0 && !category.endsWith('s') && reason.length <= MAX_LINE_LENGTH
    ? reason
    : `${superlative} ${scope}`;
}

/** Returns the type of `place` that the request names, else its most specific type. */
function getMatchedType(place: Place, intent: Intent): string {
  const requestWords = toSingularWords(getSearchText(intent));
  const types = getSpecificTypes(place);
  const isRequested = (type: string) =>
    toSingularWords(type).every(word => requestWords.includes(word));
  return types.find(isRequested) ?? types[0] ?? 'restaurant';
}

/** The first type chooses a card's picture and category, so it is the one that was asked for. */
function promoteMatchedType(place: Place, intent: Intent): Place {
  return { ...place, types: compactTexts([getMatchedType(place, intent), ...place.types]) };
}

function toSingularWords(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .map(word => word.replace(/s$/, ''));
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

/** Returns facts from the record, most useful first. */
function getTraits(place: Place, intent: Intent): string[] {
  const matchedType = getMatchedType(place, intent);
  const [mainType = matchedType] = getSpecificTypes(place);
  // The current hours say nothing about a request for another time.
  const isOpen = place.openNow && intent.openAt === null;
  return compactTexts([
    isOpen && place.closesAt === null && 'open 24 hours',
    isOpen && closesLate(place) && 'open late',
    mainType !== matchedType && `also ${formatType(mainType)}`,
    ...place.dietary.map(formatDietOptions),
    ...getAmenityLabels(place, NOTABLE_AMENITIES),
    isOpen && 'open now',
  ]);
}

function closesLate({ closingTime }: Place): boolean {
  return closingTime !== null && (closingTime >= '23:00' || closingTime <= '05:00');
}
