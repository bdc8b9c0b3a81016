import { createPhraseSet } from './phraseSet';

const PHRASES = createPhraseSet('(show | open) [the] map', 'please');

test.each([
  ['show map', true],
  ['open the map', true],
  ['the map', false],
  ['show map now', false],
])('"%s" matches: %s', (text, expected) => {
  expect(PHRASES.matchesText(text)).toBe(expected);
});

test('every leading phrase is removed', () => {
  expect(PHRASES.removePrefix('please show map now')).toBe('now');
});

test('every trailing phrase is removed', () => {
  expect(PHRASES.removeSuffix('now show map please')).toBe('now');
});

test('part of a word is not a prefix', () => {
  expect(PHRASES.removePrefix('show maple syrup')).toBeNull();
});
