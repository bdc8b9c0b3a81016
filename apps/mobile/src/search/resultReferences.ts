import { distance as getEditDistance } from 'fastest-levenshtein';
import { createPhraseSet } from './phraseSet';
import { normalizeText } from './text';
import type { RankedResult } from './types';

/** The result that a phrase refers to, or the reason that there is none. */
export type Selection = { result: RankedResult } | { errorMessage: string };

export const NO_RESULTS_MESSAGE = 'There are no results yet. Say what you’re hungry for.';

const CARDINALS = 'one two three four five six seven eight nine ten'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const HOMOPHONES = new Map(
  Object.entries({ won: 1, juan: 1, to: 2, too: 2, tree: 3, free: 3, for: 4, fore: 4 }),
);

const ARTICLE = /^the /;
const NUMBER_LABELS = createPhraseSet('number | option | result | choice | pin');
const RESULT_NOUN = / (?:one|1|option|result|choice)$/;
const PLACE_NOUN = / (?:place|restaurant|spot)$/;

/** The share of a name's letters that the recognizer may get wrong. */
const MAX_NAME_ERROR_RATE = 0.18;

/** Words that do not identify a restaurant even when its name contains them. */
const GENERIC_WORDS =
  `a an and the of at in on to me my it there restaurant place bar cafe grill kitchen house shop
  food late early now night midnight today tonight tomorrow morning all day 24 hour near nearby
  monday tuesday wednesday thursday friday saturday sunday weekend
  breakfast brunch lunch dinner`.split(/\s+/);

interface Property {
  pattern: RegExp;
  /** The result with the lowest key wins. Null when the record lacks the value. */
  getSortKey(result: RankedResult): number | null;
  dataName: string;
}

const PROPERTIES: Property[] = [
  {
    pattern: /^(closest|closer|nearest|nearer)$/,
    getSortKey: result => result.distanceM,
    dataName: 'distance',
  },
  {
    pattern: /^(cheapest|cheaper|least expensive)$/,
    getSortKey: result => result.place.priceLevel,
    dataName: 'price',
  },
  {
    pattern: /^((best|better|top|highest) (rated|reviewed))$/,
    getSortKey: ({ place }) => (place.rating === null ? null : -place.rating),
    dataName: 'rating',
  },
  { pattern: /^(best|top)$/, getSortKey: result => result.rank, dataName: 'rank' },
  { pattern: /^middle$/, getSortKey: result => Math.abs(result.rank - 2), dataName: 'rank' },
  { pattern: /^(last|bottom)$/, getSortKey: result => -result.rank, dataName: 'rank' },
];

export function selectByRank(rank: number, results: RankedResult[]): Selection {
  const result = results[rank - 1];
  return result ? { result } : { errorMessage: describeResultCount(results.length) };
}

// Every `phrase` below is normalized text.

/** Resolves "number two", "the second one" or "2". */
export function selectByNumber(phrase: string, results: RankedResult[]): Selection | null {
  const text = phrase.replace(ARTICLE, '').replace(/^no (?=\d)/, 'number ');
  const labelledWord = NUMBER_LABELS.removePrefix(text);
  // Without a label, a homophone is an ordinary word and a large number may be a name.
  const rank =
    labelledWord === null
      ? parseNumber(text.replace(RESULT_NOUN, '').replace(PLACE_NOUN, ''))
      : HOMOPHONES.get(labelledWord) ?? parseNumber(labelledWord);
  const maxRank = labelledWord === null ? CARDINALS.length : Infinity;
  return rank === null || rank > maxRank ? null : selectByRank(rank, results);
}

/** Resolves "the closest one", "the cheapest" or "the last one". */
export function selectByProperty(phrase: string, results: RankedResult[]): Selection | null {
  const text = phrase.replace(ARTICLE, '').replace(RESULT_NOUN, '');
  const property = PROPERTIES.find(({ pattern }) => pattern.test(text));
  // Without an article or a noun, "closer" and "cheaper" are follow-ups.
  if (!property || text === phrase || results.length === 0) {
    return null;
  }
  const lowestKey = Math.min(...results.map(result => property.getSortKey(result) ?? Infinity));
  const result = results.find(candidate => property.getSortKey(candidate) === lowestKey);
  return result ? { result } : { errorMessage: `There is no ${property.dataName} data for these.` };
}

/** Resolves the whole name of a result, in any spelling: "mc donalds", "Ramen 10". */
export function selectByExactName(phrase: string, results: RankedResult[]): Selection | null {
  return selectByWholeName(phrase, results, 0);
}

/** Resolves a misrecognized name, or a part of one. It also takes "closer" for Clover. */
export function selectBySimilarName(phrase: string, results: RankedResult[]): Selection | null {
  return (
    selectByWholeName(phrase, results, MAX_NAME_ERROR_RATE) ?? selectByPartialName(phrase, results)
  );
}

function selectByWholeName(
  phrase: string,
  results: RankedResult[],
  maxErrorRate: number,
): Selection | null {
  if (isGenericPhrase(phrase, results)) {
    return null;
  }
  const spokenName = getNameWords(phrase).join('');
  const errorRates = results.map(({ place }) => {
    const name = getNameWords(place.name).join('');
    return getEditDistance(spokenName, name) / Math.max(1, name.length);
  });
  const lowestRate = Math.min(...errorRates);
  const result = results[errorRates.indexOf(lowestRate)];
  return result && lowestRate <= maxErrorRate ? { result } : null;
}

/** Resolves some words of a result's name, unless a different name contains them too. */
function selectByPartialName(phrase: string, results: RankedResult[]): Selection | null {
  if (isGenericPhrase(phrase, results)) {
    return null;
  }
  const spokenWords = getNameWords(phrase);
  const [result, ...others] = results.filter(({ place }) => {
    const nameWords = getNameWords(place.name);
    return spokenWords.every(word => nameWords.includes(word));
  });
  return result && others.every(other => other.place.name === result.place.name)
    ? { result }
    : null;
}

function describeResultCount(count: number): string {
  if (count === 0) {
    return NO_RESULTS_MESSAGE;
  }
  return count === 1 ? 'There is only 1 result.' : `There are only ${count} results.`;
}

function parseNumber(word: string): number | null {
  const digits = /^(\d+)(?:st|nd|rd|th)?$/.exec(word)?.[1];
  if (digits) {
    return Number(digits);
  }
  const index = Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word));
  return index === -1 ? null : index + 1;
}

/** True when `phrase` has only cuisines and generic words, as in "the ramen place". */
function isGenericPhrase(phrase: string, results: RankedResult[]): boolean {
  const typeWords = results.flatMap(({ place }) => place.types.flatMap(getNameWords));
  return getNameWords(phrase).every(
    word => GENERIC_WORDS.includes(word) || typeWords.includes(word),
  );
}

/** Splits `name` into words that compare equal for "The Ten Tacos" and "10 taco". */
function getNameWords(name: string): string[] {
  return normalizeText(name)
    .replace(ARTICLE, '')
    .split(' ')
    .map(word => String(parseNumber(word) ?? word.replace(/s$/, '')));
}
