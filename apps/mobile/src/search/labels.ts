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

const IRREGULAR_TYPE_LABELS = new Map([
  ['cafe', 'café'],
  ['bbq', 'BBQ'],
  ['crepe', 'crêpes'],
  ['sandwich', 'sandwiches'],
  ['pastry', 'pastries'],
  ['tex_mex', 'Tex-Mex'],
  ['acai', 'açaí'],
]);

/** Types that are stored in the singular but name a food in the plural. */
const COUNTABLE_TYPES = new Set(
  `arepa bagel bowl burger burrito cocktail cookie cupcake donut dumpling empanada gyro hot_dog
  kebab noodle oyster pancake pretzel salad sausage smoothie snack taco waffle wrap`.split(/\s+/),
);

const PROPER_ADJECTIVES = new Set(
  `afghan african albanian american arab argentinian armenian asian australian austrian balkan
  bangladeshi basque belgian bhutanese bolivian bosnian brazilian british bulgarian burmese cajun
  californian cambodian canadian cantonese caribbean central chilean chinese colombian costa
  croatian cuban cypriot czech danish dominican dutch east eastern ecuadorian egyptian eritrean
  ethiopian european filipino finnish french georgian german ghanaian greek guatemalan guyanese
  haitian hawaiian himalayan honduran hunan hungarian icelandic indian indonesian iraqi irish
  israeli italian jamaican japanese jewish kenyan korean kurdish lankan lao latin lebanese
  lithuanian malaysian mediterranean mexican middle mongolian moroccan nepalese nicaraguan
  nigerian north norwegian pakistani palestinian panamanian persian peruvian polish portuguese
  puerto rican romanian russian salvadoran scandinavian senegalese serbian shanghainese sichuan
  singaporean slovak slovenian somali south southern southwestern spanish sri sudanese surinamese
  swedish swiss syrian taiwanese tajik thai tibetan trinidadian turkish ukrainian uruguayan
  uyghur uzbek venezuelan vietnamese west yemeni`.split(/\s+/),
);

/** Formats a type in snake case: "ice cream", "burgers", "Middle Eastern". */
export function formatType(type: string): string {
  const words = type
    .split('_')
    .map(word => (PROPER_ADJECTIVES.has(word) ? capitalizeFirstLetter(word) : word));
  return (
    IRREGULAR_TYPE_LABELS.get(type) ?? words.join(' ') + (COUNTABLE_TYPES.has(type) ? 's' : '')
  );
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

/** Returns the diets and amenities that the record of `place` confirms. */
export function getPlaceFeatures(place: Place): string[] {
  return [
    ...place.dietary.map(formatDietOptions),
    ...place.amenities.map(amenity => AMENITY_LABELS[amenity]),
  ];
}

/** Returns the cuisines, diets and amenities of `place`. */
export function getPlaceTags(place: Place): string[] {
  const tags = [...getSpecificTypes(place).map(formatType), ...getPlaceFeatures(place)];
  return compactTexts(tags).map(capitalizeFirstLetter);
}
