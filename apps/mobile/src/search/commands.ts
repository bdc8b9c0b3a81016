import type { Intent } from '../services/apiTypes';
import {
  CANCELLATIONS,
  CHOICE_ENDINGS,
  CHOICE_VERBS,
  CONFIRMATIONS,
  INCOMPLETE_ENDINGS,
  INQUIRY_VERBS,
  LEADING_FILLER,
  PLAIN_COMMANDS,
  PROHIBITIONS,
  PRONOUNS,
  QUANTITY_ENDINGS,
  QUESTION_ENDINGS,
  QUESTION_STARTS,
  RESULT_COMMANDS,
  TRAILING_FILLER,
  type PlainAction,
  type ResultAction,
} from './commandPhrases';
import { getMapsApps } from './placeLinks';
import {
  selectByExactName,
  selectByNumber,
  selectByProperty,
  selectByRank,
  selectBySimilarName,
  type Selection,
} from './resultReferences';
import { normalizeText } from './text';
import type { MapsApp, RankedResult } from './types';

export type Command =
  | { action: ResultAction; result: RankedResult; mapsApp?: MapsApp }
  | { action: PlainAction }
  | { action: 'refuse'; message: string };

/** `answer` is speech after the app's question, which may come from a radio or a passenger. */
export type InputSource = 'keyboard' | 'voice' | 'answer';

export interface CommandContext {
  source: InputSource;
  results: RankedResult[];
  /** A name does not choose an expired result, because another branch may be nearer by now. */
  areResultsExpired: boolean;
  /** The command that the last spoken reply offered, which "yes" accepts. */
  offeredCommand: Command | null;
}

/** Separates the phrases of "number one, no wait, number two". */
const CORRECTION_MARKER = /\b(?:(?:no )?(?:wait|i mean|actually|sorry)|no(?= the | number )) /;

const MAPS_APP_SUFFIX = / (?:in|on|with|using) (?:apple|google) maps$/;
const FEATURE_SUFFIX = / (?:have|serve) .*$/;
const NEGATION = /^(?:no|not) (?!\d)/;

/** Returns null when `transcript` is not a command, and is therefore sent to the server. */
export function parseCommand(transcript: string, context: CommandContext): Command | null {
  const isConfirmation = CONFIRMATIONS.removePrefix(trimTranscript(transcript)) === '';
  if (isConfirmation && context.source === 'answer' && context.offeredCommand) {
    return context.offeredCommand;
  }
  const { text } = splitCorrection(transcript);
  return (
    parsePlainCommand(text) ??
    parseResultCommand(text, context) ??
    parseQuestion(text, context) ??
    createCommand(getChoiceAction(transcript, context), selectChoice(text, context))
  );
}

/**
 * Parses an inexact name without the verb of a command. That is a choice only if the server knows
 * no food or filter in it: "Kumo" means Kumo Tacos, and "tacos" does not.
 */
export function parsePossibleChoice(transcript: string, context: CommandContext): Command | null {
  if (context.source === 'keyboard' || context.areResultsExpired) {
    return null;
  }
  const { text } = splitCorrection(transcript);
  const selection = selectBySimilarName(removeChoiceWords(text), context.results);
  return createCommand(isInquiry(text) ? 'details' : 'confirm', selection);
}

/** Returns the command that the server found in a transcript, if any. */
export function getIntentCommand(intent: Intent, { results }: CommandContext): Command | null {
  if (intent.command === 'open' && intent.commandIndex !== null) {
    // The app's own grammar rejected this wording, so it may not be a request for directions.
    return createCommand('confirm', selectByRank(intent.commandIndex, results));
  }
  return intent.command === 'show_map' ? { action: 'show_map' } : null;
}

/** Returns the result that `command` applies to, if any. */
export function getCommandResult(command: Command | null): RankedResult | null {
  return command && 'result' in command ? command.result : null;
}

/** Normalizes `transcript` and drops its trailing filler, unless that is all of it: "thanks". */
function trimTranscript(transcript: string): string {
  const text = normalizeText(transcript);
  return TRAILING_FILLER.removeSuffix(text) || text;
}

function removeFiller(transcript: string): string {
  const text = trimTranscript(transcript);
  return LEADING_FILLER.removePrefix(text) || text;
}

/** Returns the normalized text after the last self-correction, and the text before the first. */
function splitCorrection(transcript: string): { text: string; retractedText?: string } {
  const parts = removeFiller(transcript).split(CORRECTION_MARKER);
  const phrases = parts.map(removeFiller).filter(phrase => phrase !== '');
  const text = phrases.pop() ?? '';
  return { text, retractedText: phrases[0] };
}

function removeChoiceWords(text: string): string {
  return (
    INQUIRY_VERBS.removePrefix(text) ??
    CHOICE_VERBS.removePrefix(text) ??
    CHOICE_ENDINGS.removeSuffix(text) ??
    text
  );
}

function isInquiry(text: string): boolean {
  return INQUIRY_VERBS.removePrefix(text) !== null;
}

function parsePlainCommand(text: string): Command | null {
  if (CANCELLATIONS.removeSuffix(text) !== null || PROHIBITIONS.removePrefix(text) !== null) {
    return { action: 'cancel' };
  }
  const [action] = PLAIN_COMMANDS.find(([, phrases]) => phrases.matchesText(text)) ?? [];
  return action ? { action } : null;
}

function parseResultCommand(text: string, context: CommandContext): Command | null {
  for (const [action, verbs] of RESULT_COMMANDS) {
    const phrase = verbs.removePrefix(text);
    if (phrase) {
      const selection = selectObject(phrase.replace(MAPS_APP_SUFFIX, ''), context);
      const mapsApp = getMapsApps().find(app => phrase.endsWith(` ${app} maps`));
      return createCommand(action, selection, mapsApp);
    }
    if (phrase === '' && INCOMPLETE_ENDINGS.removeSuffix(text) === null) {
      return createCommand(action, selectCurrentResult(context));
    }
  }
  return null;
}

/** The details answer a question about one result. Any other question may be a request. */
function parseQuestion(text: string, context: CommandContext): Command | null {
  const phrase = QUESTION_STARTS.removePrefix(text)?.replace(FEATURE_SUFFIX, '');
  if (!phrase || context.results.length === 0) {
    return null;
  }
  const subject = QUESTION_ENDINGS.removeSuffix(phrase) || phrase;
  const command = createCommand('details', selectObject(subject, context));
  return PRONOUNS.matchesText(subject) && command?.action === 'refuse' ? null : command;
}

/** Returns the action for a result that is named without the verb of a command. */
function getChoiceAction(transcript: string, context: CommandContext): ResultAction {
  const { text, retractedText } = splitCorrection(transcript);
  if (isInquiry(text)) {
    return 'details';
  }
  if (retractedText !== undefined) {
    // "Call number one, I mean two" corrects the result and keeps the action.
    const retractedCommand = parseCommand(retractedText, context);
    return retractedCommand && 'result' in retractedCommand ? retractedCommand.action : 'confirm';
  }
  const isQuantity = QUANTITY_ENDINGS.removeSuffix(trimTranscript(transcript)) !== null;
  return isQuantity ? 'confirm' : 'directions';
}

/** Resolves an answer to "Which one?". A name alone is a search when it is typed. */
function selectChoice(text: string, context: CommandContext): Selection | null {
  const { source, results, areResultsExpired } = context;
  if (results.length === 0 || NEGATION.test(text)) {
    return null;
  }
  const phrase = removeChoiceWords(text);
  return (
    selectByNumber(phrase, results) ??
    selectByProperty(phrase, results) ??
    (source === 'keyboard' || areResultsExpired ? null : selectByExactName(phrase, results))
  );
}

/** Resolves the object of a verb such as "call". */
function selectObject(phrase: string, context: CommandContext): Selection | null {
  if (PRONOUNS.matchesText(phrase)) {
    return selectCurrentResult(context);
  }
  const { results, areResultsExpired } = context;
  const unexpiredResults = areResultsExpired ? [] : results;
  return (
    selectByExactName(phrase, unexpiredResults) ??
    selectByNumber(phrase, results) ??
    selectByProperty(phrase, results) ??
    selectBySimilarName(phrase, unexpiredResults)
  );
}

/** Returns the result that "there" or "them" refers to. */
function selectCurrentResult({ results, offeredCommand }: CommandContext): Selection {
  const result = getCommandResult(offeredCommand);
  if (result) {
    return { result };
  }
  return results.length > 1
    ? { errorMessage: 'Say its number or its name.' }
    : selectByRank(1, results);
}

function createCommand(
  action: ResultAction,
  selection: Selection | null,
  mapsApp?: MapsApp,
): Command | null {
  if (selection === null) {
    return null;
  }
  return 'result' in selection
    ? { action, result: selection.result, mapsApp }
    : { action: 'refuse', message: selection.errorMessage };
}
