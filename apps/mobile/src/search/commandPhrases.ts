import { createPhraseSet, type PhraseSet } from './phraseSet';

// The phrases are normalized text, which has no apostrophes or other punctuation.

/** `confirm` asks before it starts directions, for speech that may not be meant as a choice. */
export type ResultAction = 'directions' | 'confirm' | 'details' | 'call';
export type PlainAction =
  | 'show_map'
  | 'show_list'
  | 'read_results'
  | 'repeat'
  | 'more'
  | 'widen'
  | 'retry'
  | 'cancel';

const NUMBER = '(one | two | three | 1 | 2 | 3)';

export const LEADING_FILLER = createPhraseSet(
  'ok | okay | alright | yes | yeah | yep | sure | please | hey | saybite',
  'um | umm | uh | oh | hmm | well | so | maybe | just | lets | ill | i think',
  '(can | could | would | will) (you | we | i)',
  '(i | we) (want | need | would like) [to]',
  'id like [to]',
);

export const TRAILING_FILLER = createPhraseSet('please | thanks | thank you | then | now | for me');

export const CONFIRMATIONS = createPhraseSet(
  '(yes | yeah | yep | ok | okay) [go [ahead]] | sure [why not] | sounds good',
  'lets go | go ahead | [lets] do it',
);

/** These also cancel any request that precedes them. */
export const CANCELLATIONS = createPhraseSet(
  'never mind | nevermind',
  'forget (it | that | about it)',
  'cancel [it | that]',
  `${NUMBER} no wait`,
);

/** These cancel the command that they start. */
export const PROHIBITIONS = createPhraseSet('(dont | do not) (open | call | navigate)');

export const PRONOUNS = createPhraseSet(
  'it | them | they | there | that',
  '(that | this) one',
  '(that | this | the) (place | restaurant)',
);

const SHOW =
  '(show [me] [it | them | these] [on] | open | pull up | see | view | (go | [go] back | switch) to)';
const RESULTS = '(options | results | places | choices | ones)';

export const PLAIN_COMMANDS: [PlainAction, PhraseSet][] = [
  ['show_map', createPhraseSet(`[${SHOW}] [the | a] map [view]`)],
  ['show_list', createPhraseSet(`[${SHOW}] [the | a] (list | results) [view]`, 'go back')],
  ['retry', createPhraseSet('retry', '(try | search) [that | it] again')],
  [
    'cancel',
    createPhraseSet(
      'no | nope | nothing | thanks | thank you | thats all | im good | be quiet | shut up',
      'stop [it | listening | talking]',
    ),
  ],
  [
    'read_results',
    createPhraseSet(`(repeat | read | say) (them | the ${RESULTS}) [again]`, 'what were they'),
  ],
  [
    'repeat',
    createPhraseSet(
      'repeat [that | it]',
      '(say | read) [that | it] again',
      'what was that | one more time | come again | pardon',
    ),
  ],
  [
    'more',
    createPhraseSet(
      '[(show | give | find) [me] | is there] (something | anything | somewhere) (else | different)',
      `[(show | give) [me] | are there] [some | any | the] (more | other | next) ${RESULTS}`,
      '[show [me] | are there] [the | any] (more | others | next [one | three | 3])',
      'what else [is there | do you have | [have] you got]',
      '(none | neither) [of (those | these | them)]',
      'i dont like [any of] (those | these)',
    ),
  ],
  [
    'widen',
    createPhraseSet(
      '(widen | wide in | expand | broaden) [it | [the | my] (search | radius | area)]',
      '[search | look | go | try] (wider | farther | further) [out | away]',
    ),
  ],
];

/** A reference to a result follows each of these verbs. */
export const RESULT_COMMANDS: [ResultAction, PhraseSet][] = [
  ['call', createPhraseSet('(call | phone | ring | dial) [up]')],
  [
    'details',
    createPhraseSet(
      'tell me (more [about] | about)',
      '[show [me] | more] [the] (details | info | information) [about | on | for | of]',
      'more about | describe',
    ),
  ],
  [
    'directions',
    createPhraseSet(
      'open [up]',
      '[(get | give | show) [me] | start] (directions | navigation) [to | for]',
      'navigate [[me | us] to]',
      '(take | bring | get | drive | walk | route) (me | us) (to | there)',
      '(go | head | drive | walk | how do (i | we) get) (to | there)',
    ),
  ],
];

/** "Take me there" and "tell me more" need no object. A verb that ends in one of these does. */
export const INCOMPLETE_ENDINGS = createPhraseSet('call | phone | ring | dial | open | up | to');

/** These start a question about a result, or a new request: "where is Kumo", "where is sushi". */
export const QUESTION_STARTS = createPhraseSet(
  '[what | where | when | what time | which [one]] (is | does | was | are)',
  'how [far [away] | much | expensive | good | late] is',
  'whats | wheres | hows | repeat',
);

export const QUESTION_ENDINGS = createPhraseSet(
  '[still] open [late | today | tonight | until] | close | closed',
  'cost | expensive | cheap | far | [any] good | again',
);

/** These introduce a new craving as often as a result: "go with Kumo", "go with sushi". */
export const CHOICE_VERBS = createPhraseSet(
  'go with | go for | give me | do | try | take | have | pick | choose | select',
);

/** So do these, which ask for the details when a result follows. */
export const INQUIRY_VERBS = createPhraseSet('(what | how) about | and | show [me]');

export const CHOICE_ENDINGS = createPhraseSet(
  '(sounds | looks | is) (good | great | fine) | it is',
);

/** "Can I have one" and "just two" state a quantity more often than a choice. */
export const QUANTITY_ENDINGS = createPhraseSet(
  `(just | maybe | think | have | want | need | like | take | try | pick | choose | me) ${NUMBER}`,
);
