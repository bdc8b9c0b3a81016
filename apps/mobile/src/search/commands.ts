import type { Intent } from '../services/apiTypes';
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

type ResultAction = 'directions' | 'details' | 'call';
type PlainAction = 'show_map' | 'show_list' | 'repeat' | 'more' | 'widen' | 'retry' | 'cancel';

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

// The patterns match normalized text, which has no apostrophes or other punctuation.

const LEADING_FILLER =
  /^(?:(?:ok|okay|alright|um+|uh+|oh|hmm+|hey|well|so|and|yes|yeah|sure|actually|maybe|just|please|saybite|lets|ill|(?:can|could|would|will) (?:you|we|i)|(?:i|we) (?:want|need|would like)(?: to)?|id like(?: to)?|i think) )+/;
const TRAILING_FILLER = /(?: (?:please|thanks|thank you|then|for me|sounds (?:good|great)))+$/;

/** Everything up to a self-correction, as in "number one, no wait, number two". */
const RETRACTED_WORDS = /^(?:.* )?(?:wait|i mean|actually|sorry|no(?= the | number )) /;

const NEGATION = /^(?:no|not) (?!\d)/;
const CONFIRMATION = /^(?:yes|yeah|yep|sure|ok|okay|please|go|go ahead|do it|sounds good)$/;
const PRONOUN = /^(?:it|them|there|that|(?:that|this) (?:one|place))?$/;

const PLAIN_COMMANDS: [PlainAction, RegExp][] = [
  ['cancel', /(?:^| )(?:never ?mind|forget (?:it|that|about it)|cancel(?: it| that)?)$/],
  [
    'cancel',
    /^(?:no|nope|stop|stop (?:it|listening|talking)|nothing|thanks|thank you|thats all|im good)$/,
  ],
  [
    'show_map',
    /^(?:(?:show|open|see|view|go to|switch to)(?: me)?(?: (?:it|them|these))?(?: on)? )?(?:the |a )?map(?: view)?$/,
  ],
  [
    'show_list',
    /^(?:(?:show|open|see|view|(?:go |go back |back |switch )to)(?: me)? )?(?:the |a )?(?:list|results)(?: view)?$/,
  ],
  [
    'repeat',
    /^(?:repeat(?: that| it| them| the results)?|(?:say|read)(?: that| it| them)? again|what (?:was that|were they)|come again|pardon)$/,
  ],
  [
    'more',
    /^(?:(?:show|give|find)(?: me)? )?(?:(?:something|anything|somewhere|what) else(?: is there)?|(?:some |any |the )?(?:more|others?|next)(?: (?:options|results|places|ones|three|3))?|none of (?:those|these|them))$/,
  ],
  [
    'widen',
    /^(?:(?:widen|expand|broaden)(?: it| (?:the |my )?(?:search|radius|area))?|(?:search|look) (?:wider|farther|further)(?: out| away)?|(?:wide in|wider) search)$/,
  ],
  ['retry', /^(?:retry|(?:try|search)(?: that| it)? again)$/],
];

/** Each pattern captures the phrase that refers to a result. */
const RESULT_COMMANDS: [ResultAction, RegExp][] = [
  [
    'details',
    /^(?:tell me(?: more)?|more (?:info|information|details|about)|(?:show |show me )?(?:the )?details|info|describe)(?: (?:about|on|for|of))?(?: (.+))?$/,
  ],
  ['call', /^(?:call|phone|ring|dial)(?: up)?(?: (.+))?$/],
  [
    'directions',
    /^(?:(?:get |give |show |start )?(?:me )?(?:directions|navigation)|navigate|(?:take|bring|get|drive|walk) (?:me|us)(?= to | there$)|(?:go|head|drive|walk)(?= to | there$))(?: (?:to|for))?(?: (.+))?$/,
  ],
  ['directions', /^open(?: up)? (.+)$/],
  ['details', /^(?:show(?: me)?|what about) ((?:number|option|result) .+|the \w+ one)$/],
];

/** Verbs that introduce a choice as often as a new craving: "go with Kumo", "go with sushi". */
const CHOICE_VERB = /^(?:go (?:with|for)|do|try|take|have|pick|choose|select|how about) /;

/** Returns null when `transcript` is not a command, and is therefore sent to the server. */
export function parseCommand(transcript: string, context: CommandContext): Command | null {
  const text = removeFiller(transcript);
  if (context.offeredCommand && CONFIRMATION.test(text)) {
    return context.offeredCommand;
  }
  const [action] = PLAIN_COMMANDS.find(([, pattern]) => pattern.test(text)) ?? [];
  return action ? { action } : parseResultCommand(text, context) ?? parseChoice(text, context);
}

/**
 * Finds the result that `transcript` names in part, without a verb of its own. That is a choice
 * only if the server knows no food in it: "Kumo" chooses Kumo Tacos, and "tacos" does not.
 */
export function findPossibleChoice(
  transcript: string,
  { results, isSpoken }: CommandContext,
): RankedResult | undefined {
  const phrase = removeFiller(transcript).replace(CHOICE_VERB, '');
  return isSpoken ? findByPartialName(phrase, results) : undefined;
}

/** Returns the command that the server found in a transcript, if any. */
export function getIntentCommand(intent: Intent, { results }: CommandContext): Command | null {
  if (intent.command === 'open' && intent.commandIndex !== null) {
    return createCommand('directions', selectByRank(intent.commandIndex, results));
  }
  return intent.command === 'show_map' ? { action: 'show_map' } : null;
}

function removeFiller(transcript: string): string {
  return normalizeText(transcript)
    .replace(RETRACTED_WORDS, '')
    .replace(TRAILING_FILLER, '')
    .replace(LEADING_FILLER, '');
}

function parseResultCommand(text: string, context: CommandContext): Command | null {
  for (const [action, pattern] of RESULT_COMMANDS) {
    const match = pattern.exec(text);
    if (match) {
      return createCommand(action, selectObject(match[1] ?? '', context));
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
  const phrase = text.replace(CHOICE_VERB, '');
  const selection =
    selectByNumber(phrase, results) ??
    selectByProperty(phrase, results) ??
    (isSpoken ? toSelection(findByFullName(phrase, results)) : null);
  return createCommand('directions', selection);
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
