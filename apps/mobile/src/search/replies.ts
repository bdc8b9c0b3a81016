import type { Place } from '../services/apiTypes';
import type { Command } from './commands';
import {
  describePriceLevel,
  formatRating,
  formatSpokenDistance,
  getStreetName,
  splitAddress,
} from './formatting';
import { getSearchCaveats } from './header';
import { getPlaceCategory, getPlaceFeatures } from './labels';
import { describeError } from './messages';
import { getMinutesUntilEarlyClosing, getOpenStatus } from './openingHours';
import { canWidenSearch } from './radius';
import { compactTexts, formatCount } from './text';
import type {
  DisplayFormat,
  EmptyOutcome,
  ErrorOutcome,
  RankedResult,
  ResultsOutcome,
  SearchOutcome,
} from './types';
import { describeOwnCriteria } from './unmetCriteria';

/** What the app says aloud, or announces through the screen reader. */
export interface Reply {
  statement: string;
  /** Follows the statement only when the app then listens for the answer. */
  question?: string;
  /** The command that "yes" accepts. */
  offeredCommand?: Command;
}

export function createOutcomeReply(
  outcome: SearchOutcome,
  now: Date,
  format: DisplayFormat,
): Reply {
  switch (outcome.status) {
    case 'results':
      return createResultsReply(outcome, now, format);
    case 'empty':
      return createEmptyReply(outcome, format);
    case 'error':
      return createErrorReply(outcome);
  }
}

export function createDetailsReply(result: RankedResult, now: Date, format: DisplayFormat): Reply {
  const { place } = result;
  const { kind, label, detail } = getOpenStatus(place, now, format);
  const statement = joinSentences([
    `${place.name}, ${describeRatingAndDistance(result, format)} away`,
    [getPlaceCategory(place), ...getPlaceFeatures(place)].join(', '),
    place.priceLevel !== null && describePriceLevel(place.priceLevel),
    describeEarlyClosing(result, now) ??
      compactTexts([label, detail]).join(kind === 'open' ? ' ' : ', '),
    splitAddress(place.address).street,
  ]);
  return { statement, ...offerDirections(result) };
}

export function createConfirmationReply(result: RankedResult): Reply {
  return { statement: joinSentences([result.place.name]), ...offerDirections(result) };
}

function createResultsReply(
  { search, results }: ResultsOutcome,
  now: Date,
  format: DisplayFormat,
): Reply {
  const places = results.map(result => result.place);
  const onlyResult = results.length === 1 ? results[0] : undefined;
  const getLabel = ({ rank }: RankedResult) => (onlyResult ? 'One match' : `Number ${rank}`);
  const statement = joinSentences([
    search.origin.name !== null && search.unknownLocation === null && `Near ${search.origin.name}`,
    ...getSearchCaveats(search, results),
    ...results.map(result =>
      joinSentences([
        `${getLabel(result)}: ${getDistinctName(result.place, places)}, ` +
          describeRatingAndDistance(result, format),
        ...describeOwnCriteria(result.place, places),
        describeEarlyClosing(result, now),
      ]),
    ),
  ]);
  return {
    statement,
    ...(onlyResult ? offerDirections(onlyResult) : { question: 'Which one?' }),
  };
}

function createEmptyReply({ search, coverage }: EmptyOutcome, format: DisplayFormat): Reply {
  const caveats = getSearchCaveats(search, []);
  if (coverage?.isCovered === false) {
    const [city] = coverage.cities;
    const suggestion = city ? `The nearest city that it covers is ${city.name}` : null;
    return { statement: joinSentences([...caveats, 'Saybite isn’t in this area yet', suggestion]) };
  }
  const radius = formatSpokenDistance(search.requestedRadiusKm * 1000, format.unit);
  const statement = joinSentences([...caveats, `No matches within ${radius}`]);
  return canWidenSearch(search)
    ? { statement, question: 'Widen the search?', offeredCommand: { action: 'widen' } }
    : { statement, question: 'What else sounds good?' };
}

function createErrorReply({ errorKind, request }: ErrorOutcome): Reply {
  const { title, message, action } = describeError(errorKind);
  return request !== null && action === 'retry'
    ? {
        statement: joinSentences([title]),
        question: 'Try again?',
        offeredCommand: { action: 'retry' },
      }
    : { statement: joinSentences([title, message]) };
}

function offerDirections(result: RankedResult): Omit<Reply, 'statement'> {
  return { question: 'Want directions?', offeredCommand: { action: 'directions', result } };
}

/** Adds the street to the name of a chain that has several branches among `places`. */
function getDistinctName({ name, address }: Place, places: Place[]): string {
  const streetName = getStreetName(address);
  const isShared = places.filter(place => place.name === name).length > 1;
  return isShared && streetName !== null ? `${name} on ${streetName}` : name;
}

function describeRatingAndDistance(
  { place, distanceM }: RankedResult,
  format: DisplayFormat,
): string {
  return compactTexts([
    place.rating !== null && formatCount(Number(formatRating(place.rating)), 'star'),
    formatSpokenDistance(distanceM, format.unit),
  ]).join(', ');
}

function describeEarlyClosing({ place }: RankedResult, now: Date): string | null {
  const minuteCount = getMinutesUntilEarlyClosing(place, now);
  return minuteCount === null ? null : `Closes in ${formatCount(minuteCount, 'minute')}`;
}

function joinSentences(sentences: (string | null | false)[]): string {
  return compactTexts(sentences)
    .map(sentence => (/[.?!]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}
