import bagel from '@iconify-icons/noto/bagel';
import beerMug from '@iconify-icons/noto/beer-mug';
import bentoBox from '@iconify-icons/noto/bento-box';
import bubbleTea from '@iconify-icons/noto/bubble-tea';
import burrito from '@iconify-icons/noto/burrito';
import cocktailGlass from '@iconify-icons/noto/cocktail-glass';
import cooking from '@iconify-icons/noto/cooking';
import croissant from '@iconify-icons/noto/croissant';
import cupWithStraw from '@iconify-icons/noto/cup-with-straw';
import curryRice from '@iconify-icons/noto/curry-rice';
import cutOfMeat from '@iconify-icons/noto/cut-of-meat';
import doughnut from '@iconify-icons/noto/doughnut';
import dumpling from '@iconify-icons/noto/dumpling';
import forkAndKnifeWithPlate from '@iconify-icons/noto/fork-and-knife-with-plate';
import frenchFries from '@iconify-icons/noto/french-fries';
import greenSalad from '@iconify-icons/noto/green-salad';
import hamburger from '@iconify-icons/noto/hamburger';
import hotBeverage from '@iconify-icons/noto/hot-beverage';
import hotDog from '@iconify-icons/noto/hot-dog';
import hotPepper from '@iconify-icons/noto/hot-pepper';
import lobster from '@iconify-icons/noto/lobster';
import meatOnBone from '@iconify-icons/noto/meat-on-bone';
import pancakes from '@iconify-icons/noto/pancakes';
import pineapple from '@iconify-icons/noto/pineapple';
import pizza from '@iconify-icons/noto/pizza';
import potOfFood from '@iconify-icons/noto/pot-of-food';
import poultryLeg from '@iconify-icons/noto/poultry-leg';
import pretzel from '@iconify-icons/noto/pretzel';
import sandwich from '@iconify-icons/noto/sandwich';
import shallowPanOfFood from '@iconify-icons/noto/shallow-pan-of-food';
import shortcake from '@iconify-icons/noto/shortcake';
import softIceCream from '@iconify-icons/noto/soft-ice-cream';
import spaghetti from '@iconify-icons/noto/spaghetti';
import steamingBowl from '@iconify-icons/noto/steaming-bowl';
import stuffedFlatbread from '@iconify-icons/noto/stuffed-flatbread';
import sushi from '@iconify-icons/noto/sushi';
import taco from '@iconify-icons/noto/taco';
import takeoutBox from '@iconify-icons/noto/takeout-box';
import teacupWithoutHandle from '@iconify-icons/noto/teacup-without-handle';
import wineGlass from '@iconify-icons/noto/wine-glass';
import type { Intent } from '../../services/apiTypes';
import type { IllustrationSource } from '../base/Illustration';

/** Each illustration with the space-separated place types and foods that it stands for. */
const ILLUSTRATED_TYPES: [IllustrationSource, string][] = [
  [bagel, 'bagel jewish'],
  [
    beerMug,
    'bar pub irish_pub sports_bar dive_bar brewery beer_garden beer gastropub irish british bar_and_grill',
  ],
  [bentoBox, 'japanese izakaya hibachi'],
  [bubbleTea, 'bubble_tea boba'],
  [burrito, 'burrito tex_mex wrap southwestern'],
  [cocktailGlass, 'cocktail cocktail_bar nightclub'],
  [cooking, 'breakfast diner'],
  [croissant, 'bakery pastry french bistro'],
  [cupWithStraw, 'juice smoothie'],
  [
    curryRice,
    'curry thai indian south_indian pakistani bangladeshi sri_lankan malaysian indonesian burmese',
  ],
  [cutOfMeat, 'steak grill brazilian argentinian korean_barbecue'],
  [doughnut, 'donut'],
  [
    dumpling,
    'dumpling dim_sum empanada taiwanese shanghainese himalayan nepalese tibetan georgian polish russian ukrainian',
  ],
  [frenchFries, 'fries fast_food fish_and_chips belgian'],
  [greenSalad, 'salad healthy bowl acai vegan vegetarian'],
  [hamburger, 'burger american'],
  [hotBeverage, 'coffee cafe'],
  [hotDog, 'hot_dog sausage food_truck'],
  [hotPepper, 'latin_american sichuan peruvian colombian salvadoran venezuelan cajun'],
  [lobster, 'seafood oyster'],
  [meatOnBone, 'barbecue bbq'],
  [pancakes, 'brunch pancake waffle crepe'],
  [pineapple, 'caribbean jamaican haitian cuban dominican puerto_rican hawaiian'],
  [pizza, 'pizza'],
  [potOfFood, 'soup hot_pot korean african ethiopian moroccan nigerian comfort_food'],
  [poultryLeg, 'chicken fried_chicken wings southern soul_food'],
  [pretzel, 'pretzel german austrian'],
  [sandwich, 'sandwich deli'],
  [shallowPanOfFood, 'spanish tapas portuguese'],
  [shortcake, 'dessert cake cupcake cookie pie chocolate'],
  [softIceCream, 'ice_cream gelato frozen_yogurt'],
  [spaghetti, 'italian pasta'],
  [steamingBowl, 'ramen noodle udon soba pho vietnamese cambodian'],
  [
    stuffedFlatbread,
    'kebab shawarma falafel gyro middle_eastern mediterranean greek turkish lebanese israeli persian afghan halal',
  ],
  [sushi, 'sushi poke'],
  [taco, 'taco mexican'],
  [takeoutBox, 'chinese cantonese asian'],
  [teacupWithoutHandle, 'tea'],
  [wineGlass, 'wine wine_bar'],
];

const ILLUSTRATION_BY_TYPE = new Map(
  ILLUSTRATED_TYPES.flatMap(([illustration, types]) =>
    types.split(' ').map(type => [type, illustration] as const),
  ),
);

/** Returns the illustration of the first of `types` that has one, in singular or plural. */
export function getTypeIllustration(types: string[]): IllustrationSource {
  const illustrations = types
    .flatMap(type => [type, type.replace(/e?s$/, ''), type.replace(/s$/, '')])
    .map(type => ILLUSTRATION_BY_TYPE.get(type));
  return illustrations.find(Boolean) ?? forkAndKnifeWithPlate;
}

export function getIntentIllustration(intent: Intent | null): IllustrationSource {
  const terms = intent ? [intent.cuisine ?? '', ...intent.keywords, ...intent.dietary] : [];
  // After the whole term comes its last word, which names the food in "chicken tacos".
  return getTypeIllustration(
    terms.flatMap(term => [term.replaceAll(' ', '_'), ...term.split(' ').reverse()]),
  );
}
