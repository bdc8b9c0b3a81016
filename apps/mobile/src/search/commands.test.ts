import { buildIntent, buildResults } from '../../test/builders';
import {
  getIntentCommand,
  parseCommand,
  parsePossibleChoice,
  type CommandContext,
} from './commands';

const RESULTS = buildResults(
  { name: 'Ramen Ten', types: ['ramen'], distanceM: 480, rating: 4.5, priceLevel: 2 },
  { name: 'Kumo Noodle Bar', types: ['ramen'], distanceM: 320, rating: 4.4, priceLevel: 3 },
  { name: 'Late Night Izakaya', types: ['japanese'], distanceM: 900, rating: 4.8, priceLevel: 1 },
);

function buildContext(overrides: Partial<CommandContext> = {}): CommandContext {
  return {
    source: 'answer',
    results: RESULTS,
    areResultsExpired: false,
    offeredCommand: null,
    ...overrides,
  };
}

function expectCommand(transcript: string, action: string, rank: number, context = buildContext()) {
  expect(parseCommand(transcript, context)).toMatchObject({ action, result: { rank } });
}

describe('choosing a result', () => {
  test.each([
    ['open number one', 1],
    ['directions to number 3', 3],
    ['take me to the first one', 1],
    ['okay, let’s go with the second one please', 2],
    ['I’ll take the 3rd', 3],
    ['I’d like number two', 2],
    ['navigate to option three', 3],
    ['number two sounds good', 2],
    ['the second 1', 2],
    ['two', 2],
    ['let’s go with two', 2],
    ['number two it is', 2],
    ['give me number three', 3],
    ['take me to number 2 now', 2],
    ['how do I get to the first one', 1],
    ['the second place', 2],
    ['option number one', 1],
    ['number one, no wait, number two', 2],
    ['no, the third one', 3],
  ])('by number: "%s"', (transcript, rank) => {
    expectCommand(transcript, 'directions', rank);
  });

  test.each([
    ['open number too', 2],
    ['open number to', 2],
    ['directions to number won', 1],
  ])('by a homophone of its number: "%s"', (transcript, rank) => {
    expectCommand(transcript, 'directions', rank);
  });

  test.each(['Open, number 2.', 'open #2', 'Open No. 2'])('with punctuation: "%s"', transcript => {
    expectCommand(transcript, 'directions', 2);
  });

  test.each([
    ['the closest one', 2],
    ['take me to the nearest', 2],
    ['the cheapest', 3],
    ['go with the highest-rated one', 3],
    ['the last one', 3],
    ['the middle one', 2],
  ])('by property: "%s"', (transcript, rank) => {
    expectCommand(transcript, 'directions', rank);
  });

  test.each([
    ['take me to Ramen Ten', 1],
    ['Ramen 10', 1],
    ['directions to Kumo', 2],
    ['let’s go to the izakaya', 3],
    ['take me to cumo noodle bar', 2],
  ])('by name: "%s"', (transcript, rank) => {
    expectCommand(transcript, 'directions', rank);
  });

  test.each([
    ['tazikis', 'Taziki’s'],
    ['mc donalds', "McDonald's"],
    ['pho dong', 'Phở Đông'],
    ['salt and pepper', 'Salt & Pepper'],
    ['一蘭', '一蘭'],
  ])('by another spelling: "%s" for %s', (transcript, name) => {
    const results = buildResults({ name: 'Ramen Ten' }, { name });
    expectCommand(transcript, 'directions', 2, buildContext({ results }));
  });

  test('the name of a chain chooses its best branch', () => {
    const results = buildResults({ name: 'Kumo' }, { name: 'Daily Pour' }, { name: 'Daily Pour' });
    expectCommand('take me to Daily Pour', 'directions', 2, buildContext({ results }));
  });

  test('a word that two names share chooses neither', () => {
    const results = buildResults({ name: 'Golden Wok' }, { name: 'Golden Lotus' });
    expect(parseCommand('take me to Golden', buildContext({ results }))).toBeNull();
  });

  test('a typed name is a search', () => {
    expect(parseCommand('Ramen Ten', buildContext({ source: 'keyboard' }))).toBeNull();
  });

  test.each(['Ramen Ten', 'take me to Kumo'])(
    '"%s" is a search once the results expire',
    transcript => {
      expect(parseCommand(transcript, buildContext({ areResultsExpired: true }))).toBeNull();
    },
  );

  test.each([
    ['open Sunday', 'Sunday Roast'],
    ['closer', 'Clover'],
    ['burritos', 'Zurrito'],
    ['take me to lunch', 'Lunch Box'],
    ['what about tacos', 'Kumo Tacos'],
  ])('the request "%s" does not choose %s', (transcript, name) => {
    const results = buildResults({ name }, { name: 'Hachi' });
    expect(parseCommand(transcript, buildContext({ results }))).toBeNull();
  });
});

describe('a doubtful choice needs confirmation', () => {
  test.each(['just one', 'can I have two please', 'I think it’s actually three'])(
    '"%s"',
    transcript => {
      expect(parseCommand(transcript, buildContext())?.action).toBe('confirm');
    },
  );

  test('part of a name without the verb of a command', () => {
    expect(parsePossibleChoice('let’s do Kumo', buildContext())).toEqual({
      action: 'confirm',
      result: RESULTS[1],
    });
  });

  test('a command that only the server found', () => {
    const intent = buildIntent({ command: 'open', commandIndex: 3 });
    expect(getIntentCommand(intent, buildContext())).toEqual({
      action: 'confirm',
      result: RESULTS[2],
    });
  });
});

describe('after an offer of directions', () => {
  const offeredCommand = parseCommand('number two', buildContext());

  test.each([
    ['call them', 'call'],
    ['is it still open', 'details'],
    ['yes, take me there', 'directions'],
  ])('"%s" refers to that result', (transcript, action) => {
    expectCommand(transcript, action, 2, buildContext({ offeredCommand }));
  });

  test.each(['phone', 'ring', 'open up', 'take me to', 'go', 'please', 'I said sorry, okay'])(
    '"%s" is not a command',
    transcript => {
      expect(parseCommand(transcript, buildContext({ offeredCommand }))).toBeNull();
    },
  );

  test('"okay" after a tap does not accept it', () => {
    expect(parseCommand('okay', buildContext({ offeredCommand, source: 'voice' }))).toBeNull();
  });
});

describe('refusals', () => {
  test.each([
    [2, 'There are only 2 results.'],
    [1, 'There is only 1 result.'],
    [0, 'There are no results yet. Say what you’re hungry for.'],
  ])('number three with %i results', (resultCount, message) => {
    const context = buildContext({ results: RESULTS.slice(0, resultCount) });
    expect(parseCommand('open number three', context)).toEqual({ action: 'refuse', message });
  });

  test('the cheapest one without prices', () => {
    const results = buildResults({ name: 'Kumo' }, { name: 'Hachi' });
    expect(parseCommand('the cheapest one', buildContext({ results }))).toEqual({
      action: 'refuse',
      message: 'There is no price data for these.',
    });
  });

  test('directions without a choice', () => {
    expect(parseCommand('take me there', buildContext())).toEqual({
      action: 'refuse',
      message: 'Say its number or its name.',
    });
  });
});

describe('other commands', () => {
  test.each([
    ['tell me about number two', 'details', 2],
    ['tell me more about Kumo', 'details', 2],
    ['show me the third one', 'details', 3],
    ['what about number three', 'details', 3],
    ['and number two?', 'details', 2],
    ['is number one open', 'details', 1],
    ['how far is Kumo', 'details', 2],
    ['when does the third one close', 'details', 3],
    ['does number two have a patio', 'details', 2],
    ['which is the cheapest', 'details', 3],
    ['tell me about number one, I mean number two', 'details', 2],
    ['call number one, no wait, number two', 'call', 2],
    ['call number one', 'call', 1],
    ['can you call the closest one', 'call', 2],
  ])('"%s" is %s', (transcript, action, rank) => {
    expectCommand(transcript, action, rank);
  });

  test.each([
    ['show map', 'show_map'],
    ['show them on the map', 'show_map'],
    ['show list', 'show_list'],
    ['back to the results', 'show_list'],
    ['repeat', 'repeat'],
    ['could you say that again', 'repeat'],
    ['repeat the options', 'read_results'],
    ['something else', 'more'],
    ['what else do you have', 'more'],
    ['any others', 'more'],
    ['show me more options', 'more'],
    ['none of those', 'more'],
    ['widen search', 'widen'],
    ['look farther out', 'widen'],
    ['further away', 'widen'],
    ['try again', 'retry'],
    ['never mind', 'cancel'],
    ['find sushi, uh, never mind', 'cancel'],
    ['no thanks', 'cancel'],
    ['don’t open number one', 'cancel'],
    ['open number one, no wait', 'cancel'],
  ])('"%s" is %s', (transcript, action) => {
    expect(parseCommand(transcript, buildContext())).toEqual({ action });
  });

  test.each(['yes', 'yeah, sure', 'yes please', 'yes, go', 'okay, go ahead', 'let’s go'])(
    '"%s" accepts an offer',
    transcript => {
      const context = buildContext({ offeredCommand: { action: 'widen' } });
      expect(parseCommand(transcript, context)).toEqual({ action: 'widen' });
    },
  );
});

test.each([
  'open late',
  'open now',
  'open to midnight',
  'open 24 hours',
  'open at 2',
  'closer',
  'closest',
  'cheaper',
  'the closest coffee',
  'ramen',
  'take me to a ramen place',
  'take me to a burger joint',
  'let’s go with sushi',
  'table for two',
  'five guys',
  'something else but vegan',
  'no pizza',
  'no one',
  'not Late Night Izakaya',
  'not the first one',
  'sushi, no wait, tacos',
  'more tacos',
  'let’s do Kumo',
  'pizza with no wait',
  'what’s open now',
  'are they open',
  'what about tacos',
  'where’s the closest open restaurant',
  'what’s the best cheap sushi',
  'constructor',
])('"%s" is not a command', transcript => {
  expect(parseCommand(transcript, buildContext())).toBeNull();
});
