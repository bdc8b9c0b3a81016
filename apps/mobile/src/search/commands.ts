import type { Intent } from '../services/apiTypes';
import {
  CANCELLATIONS,
  CHOICE_VERBS,
  CONFIRMATIONS,
  INQUIRY_VERBS,
  LEADING_FILLER,
  PLAIN_COMMANDS,
  RESULT_COMMANDS,
  TRAILING_FILLER,
  type PlainAction,
  type ResultAction,
} from './commandPhrases';
import {
  findByFullName,
  findByPartialName,
  selectByNumber,
  selectByProperty,
  selectByRank,
  type Selection,
} from './resultReferences';
import { normalizeText } from './text';
import type { RankedResult } from './types';

export type Command =
  | { action: ResultAction; result: RankedResult }
  | { action: PlainAction }
  | { action: 'refuse'; message: string };

export interface CommandContext {
  results: RankedResult[];
  /** The command that the last reply offered, which "yes" accepts. */
  offeredCommand: Command | null;
  /** A name alone chooses a result when it is spoken, and is a search when it is typed. */
  isSpoken: boolean;
}

/** Everything up to a self-correction, as in "number one, no wait, number two". */
const RETRACTED_WORDS = /^(?:.* )?(?:wait|i mean|actually|sorry|no(?= the | number )) /;

const NEGATION = /^(?:no|not) (?!\d)/;
const PRONOUN = /^(?:it|them|there|that|(?:that|this) (?:one|place))?$/;

/** Returns null when `transcript` is not a command, and is therefore sent to the server. */
export function parseCommand(transcript: string, context: CommandContext): Command | null {
  if (context.offeredCommand && CONFIRMATIONS.removePrefix(trimTranscript(transcript)) === '') {
    return context.offeredCommand;
  }
  const text = removeFiller(transcript);
  return parsePlainCommand(text) ?? parseResultCommand(text, context) ?? parseChoice(text, context);
}

/**
 * Finds the result that `transcript` names in part, without a verb of its own. That is a choice
 * only if the server knows no food in it: "Kumo" chooses Kumo Tacos, and "tacos" does not.
 */
export function findPossibleChoice(
  transcript: string,
  { results, isSpoken }: CommandContext,
): RankedResult | undefined {
  const text = removeFiller(transcript);
  const phrase = CHOICE_VERBS.removePrefix(text) ?? text;
  return isSpoken ? findByPartialName(phrase, results) : undefined;
}

/** Returns the command that the server found in a transcript, if any. */
export function getIntentCommand(intent: Intent, { results }: CommandContext): Command | null {
  if (intent.command === 'open' && intent.commandIndex !== null) {
    return createCommand('directions', selectByRank(intent.commandIndex, results));
  }
  return intent.command === 'show_map' ? { action: 'show_map' } : null;
}

/** Normalizes `transcript`, and drops its retracted words and its trailing filler. */
function trimTranscript(transcript: string): string {
  const text = normalizeText(transcript).replace(RETRACTED_WORDS, '');
  return TRAILING_FILLER.removeSuffix(text) || text;
}

function removeFiller(transcript: string): string {
  const text = trimTranscript(transcript);
  return LEADING_FILLER.removePrefix(text) || text;
}

function parsePlainCommand(text: string): Command | null {
  if (CANCELLATIONS.removeSuffix(text) !== null) {
    return { action: 'cancel' };
  }
  const [action] = PLAIN_COMMANDS.find(([, phrases]) => phrases.matchesText(text)) ?? [];
  return action ? { action } : null;
}

function parseResultCommand(text: string, context: CommandContext): Command | null {
  for (const [action, verbs] of RESULT_COMMANDS) {
    const phrase = verbs.removePrefix(text);
    if (phrase !== null) {
      return createCommand(action, selectObject(phrase, context));
    }
  }
  return null;
}

/** Resolves the object of a verb such as "call". */
function selectObject(phrase: string, context: CommandContext): Selection | null {
  const { results } = context;
  if (PRONOUN.test(phrase)) {
    return selectCurrentResult(context);
  }
  return (
    toSelection(findByFullName(phrase, results)) ??
    selectByNumber(phrase, results) ??
    selectByProperty(phrase, results) ??
    toSelection(findByPartialName(phrase, results))
  );
}

/** Parses an answer to "Which one?". */
function parseChoice(text: string, { results, isSpoken }: CommandContext): Command | null {
  if (results.length === 0 || NEGATION.test(text)) {
    return null;
  }
  const inquiredPhrase = INQUIRY_VERBS.removePrefix(text);
  const phrase = inquiredPhrase ?? CHOICE_VERBS.removePrefix(text) ?? text;
  const selection =
    selectByNumber(phrase, results) ??
    selectByProperty(phrase, results) ??
    (isSpoken ? toSelection(findByFullName(phrase, results)) : null);
  return createCommand(inquiredPhrase === null ? 'directions' : 'details', selection);
}

/** Returns the result that "there" or "them" refers to. */
function selectCurrentResult({ results, offeredCommand }: CommandContext): Selection {
  if (offeredCommand && 'result' in offeredCommand) {
    return { result: offeredCommand.result };
  }
  return results.length > 1 ? { problem: 'Say its number or its name.' } : selectByRank(1, results);
}

function toSelection(result: RankedResult | undefined): Selection | null {
  return result ? { result } : null;
}

function createCommand(action: ResultAction, selection: Selection | null): Command | null {
  if (selection === null) {
    return null;
  }
  return 'result' in selection
    ? { action, result: selection.result }
    : { action: 'refuse', message: selection.problem };
}
