import { createPhraseSet, type PhraseSet } from './phraseSet';

// The phrases are normalized text, which has no apostrophes or other punctuation.

export type ResultAction = 'directions' | 'details' | 'call';
export type PlainAction =
  | 'show_map'
  | 'show_list'
  | 'repeat'
  | 'more'
  | 'widen'
  | 'retry'
  | 'cancel';

export const LEADING_FILLER = createPhraseSet(
  'ok | okay | alright | yes | yeah | yep | sure | please | hey | saybite',
  'um | umm | uh | oh | hmm | well | so | and | maybe | just | lets | ill | i think',
  '(can | could | would | will) (you | we | i)',
  '(i | we) (want | need | would like) [to]',
  'id like [to]',
);

export const TRAILING_FILLER = createPhraseSet(
  'please | thanks | thank you | then | for me | sounds (good | great)',
);

export const CONFIRMATIONS = createPhraseSet(
  'yes | yeah | yep | sure | ok | okay | please | sounds good',
  '[lets] (go [ahead] | do it)',
);

/** These also cancel any request that precedes them. */
export const CANCELLATIONS = createPhraseSet(
  'never mind | nevermind',
  'forget (it | that | about it)',
  'cancel [it | that]',
);

const SHOW =
  '(show [me] [it | them | these] [on] | open | see | view | (go | [go] back | switch) to)';

export const PLAIN_COMMANDS: [PlainAction, PhraseSet][] = [
  ['show_map', createPhraseSet(`[${SHOW}] [the | a] map [view]`)],
  ['show_list', createPhraseSet(`[${SHOW}] [the | a] (list | results) [view]`)],
  ['retry', createPhraseSet('retry', '(try | search) [that | it] again')],
  [
    'cancel',
    createPhraseSet(
      'no | nope | nothing | thanks | thank you | thats all | im good',
      'stop [it | listening | talking]',
    ),
  ],
  [
    'repeat',
    createPhraseSet(
      'repeat [that | it | them | the results]',
      '(say | read) [that | it | them] again',
      'what was that | what were they | come again | pardon',
    ),
  ],
  [
    'more',
    createPhraseSet(
      '[(show | give | find) [me]] (something | anything | somewhere) else',
      '[(show | give) [me]] [some | any | the] (more | other | next) (options | results | places)',
      '[show [me]] [the] (more | others | next [three | 3 | ones])',
      'what else [is there]',
      'none of (those | these | them)',
    ),
  ],
  [
    'widen',
    createPhraseSet(
      '(widen | wide in | expand | broaden) [it | [the | my] (search | radius | area)]',
      '(search | look) (wider | farther | further) [out | away]',
    ),
  ],
];

/** A reference to a result follows each of these verbs. */
export const RESULT_COMMANDS: [ResultAction, PhraseSet][] = [
  ['call', createPhraseSet('(call | phone | ring | dial) [up]')],
  [
    'details',
    createPhraseSet(
      'tell me [more] [about]',
      '[show [me] | more] [the] (details | info | information) [about | on | for | of]',
      'more about | describe',
    ),
  ],
  [
    'directions',
    createPhraseSet(
      'open [up]',
      '[(get | give | show) [me] | start] (directions | navigation) [to | for]',
      'navigate [to]',
      '(take | bring | get | drive | walk) (me | us) (to | there)',
      '(go | head | drive | walk) (to | there)',
    ),
  ],
];

// These verbs introduce a new craving as often as a result: "go with Kumo", "go with sushi".

export const CHOICE_VERBS = createPhraseSet(
  'go with | go for | do | try | take | have | pick | choose | select | how about',
);

export const INQUIRY_VERBS = createPhraseSet('show [me] | what about');
