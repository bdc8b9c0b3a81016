import type { Command } from './commands';
import { describePriceLevel, formatRating, formatSpokenDistance, splitAddress } from './formatting';
import { getSearchCaveats } from './header';
import { getPlaceCategory } from './labels';
import { describeEmptySearch, describeError } from './messages';
import { getMinutesUntilEarlyClosing, getOpenStatus } from './openingHours';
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
  const { label, detail } = getOpenStatus(place, now, format);
  const statement = joinSentences([
    `${describeBasics(result, format)} away`,
    getPlaceCategory(place),
    place.priceLevel !== null && describePriceLevel(place.priceLevel),
    describeEarlyClosing(result, now) ?? compactTexts([label, detail]).join(', '),
    splitAddress(place.address).street,
  ]);
  return { statement, ...offerDirections(result) };
}

function createResultsReply(
  { search, results }: ResultsOutcome,
  now: Date,
  format: DisplayFormat,
): Reply {
  const places = results.map(result => result.place);
  const onlyResult = results.length === 1 ? results[0] : undefined;
  const statement = joinSentences([
    search.origin.name !== null && search.unknownLocation === null && `Near ${search.origin.name}`,
    ...getSearchCaveats(search, results),
    ...results.map(result =>
      joinSentences([
        `${onlyResult ? 'One match' : `Number ${result.rank}`}: ${describeBasics(result, format)}`,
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

function createEmptyReply(outcome: EmptyOutcome, format: DisplayFormat): Reply {
  const { search, coverage } = outcome;
  const { message, canWiden } = describeEmptySearch(outcome, format);
  const radius = formatSpokenDistance(search.requestedRadiusKm * 1000, format.unit);
  const statement = joinSentences([
    ...getSearchCaveats(search, []),
    coverage?.isCovered === false ? message : `No matches within ${radius}`,
  ]);
  return canWiden
    ? { statement, question: 'Widen the search?', offeredCommand: { action: 'widen' } }
    : { statement };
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

function describeBasics({ place, distanceM }: RankedResult, format: DisplayFormat): string {
  return compactTexts([
    place.name,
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
