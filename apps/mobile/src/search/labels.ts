import type { Amenity, Diet, Place } from '../services/apiTypes';
import { capitalizeFirstLetter, compactTexts } from './text';
import type { MapsApp } from './types';

export const MAPS_APP_NAMES: Record<MapsApp, string> = {
  apple: 'Apple Maps',
  google: 'Google Maps',
};

// The remaining labels are written as they appear in the middle of a sentence.

export const DIET_LABELS: Record<Diet, string> = {
  vegan: 'vegan',
  vegetarian: 'vegetarian',
  gluten_free: 'gluten-free',
  halal: 'halal',
  kosher: 'kosher',
  dairy_free: 'dairy-free',
};

export const AMENITY_LABELS: Record<Amenity, string> = {
  drive_through: 'drive-thru',
  outdoor_seating: 'outdoor seating',
  takeaway: 'takeout',
  delivery: 'delivery',
  wifi: 'Wi-Fi',
  wheelchair: 'wheelchair access',
  parking: 'parking',
  kid_friendly: 'kid-friendly',
  dog_friendly: 'dog-friendly',
  reservations: 'reservations',
  live_music: 'live music',
  alcohol: 'alcohol',
};

const TYPE_WORD_SPELLINGS = new Map([
  ['cafe', 'café'],
  ['bbq', 'BBQ'],
  ['crepe', 'crêpe'],
  ['acai', 'açaí'],
]);

/** Types that are stored in the singular but name a food in the plural. */
const COUNTABLE_TYPES = new Set(
  `bagel burger burrito cookie crepe cupcake donut dumpling empanada hot_dog kebab noodle pancake
  pretzel salad smoothie taco waffle wing wrap`.split(/\s+/),
);

const PROPER_ADJECTIVES = new Set(
  `afghan african american arab argentinian armenian asian australian austrian balkan bangladeshi
  basque bavarian belgian brazilian british burmese cajun cambodian canadian cantonese caribbean
  chinese colombian creole croatian cuban czech danish dominican dutch eastern egyptian english
  eritrean ethiopian european filipino french georgian german greek haitian hawaiian hungarian
  indian indonesian irish israeli italian jamaican japanese jewish korean lao latin lebanese
  malaysian mediterranean mex mexican middle mongolian moroccan nepalese nigerian pakistani persian
  peruvian polish portuguese puerto rican russian salvadoran scandinavian sichuan singaporean somali
  southern spanish swedish swiss syrian taiwanese tex thai tibetan turkish ukrainian uzbek
  venezuelan vietnamese yemeni`.split(/\s+/),
);

/** Formats a type in snake case: "coffee shop", "burgers", "Middle Eastern". */
export function formatType(type: string): string {
  const words = type
    .split('_')
    .map(word => TYPE_WORD_SPELLINGS.get(word) ?? word)
    .map(word => (PROPER_ADJECTIVES.has(word) ? capitalizeFirstLetter(word) : word));
  return words.join(' ') + (COUNTABLE_TYPES.has(type) ? 's' : '');
}

/** A record confirms that a diet is served, never that the whole menu follows it. */
export function formatDietOptions(diet: Diet): string {
  return `${DIET_LABELS[diet]} options`;
}

/** Returns the types of `place` that say more than "restaurant". */
export function getSpecificTypes(place: Place): string[] {
  return place.types.filter(type => type !== 'restaurant');
}

export function getPlaceCategory(place: Place): string {
  return capitalizeFirstLetter(formatType(getSpecificTypes(place)[0] ?? 'restaurant'));
}

/** Returns the cuisines, diets and amenities of `place`. */
export function getPlaceTags(place: Place): string[] {
  return compactTexts([
    ...getSpecificTypes(place).map(formatType),
    ...place.dietary.map(formatDietOptions),
    ...place.amenities.map(amenity => AMENITY_LABELS[amenity]),
  ]).map(capitalizeFirstLetter);
}
