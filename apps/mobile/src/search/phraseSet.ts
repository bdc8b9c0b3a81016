/** Matches whole words of normalized text. */
export interface PhraseSet {
  matchesText(text: string): boolean;
  /** Returns `text` without the phrases that it starts with, or null if there are none. */
  removePrefix(text: string): string | null;
  /** Returns `text` without the phrases that it ends with, or null if there are none. */
  removeSuffix(text: string): string | null;
}

/** In `templates`, `(a | b)` is a choice, and `[a]` or `[a | b]` is optional. */
export function createPhraseSet(...templates: string[]): PhraseSet {
  const source = templates.map(convertToRegExpSource).join('|');
  const wholePattern = new RegExp(`^(?:${source})$`);
  const prefixPattern = new RegExp(`^(?:${source})+(?= |$)`);
  const suffixPattern = new RegExp(`(?:${source})+$`);
  return {
    matchesText: text => removeMatch(text, wholePattern) !== null,
    removePrefix: text => removeMatch(text, prefixPattern),
    removeSuffix: text => removeMatch(text, suffixPattern),
  };
}

/** Each word includes the space before it, so that an omitted word leaves no space behind. */
function convertToRegExpSource(template: string): string {
  return template
    .replace(/\w+/g, word => `\\s${word}`)
    .replaceAll(' ', '')
    .replaceAll('[', '(')
    .replaceAll(']', ')?');
}

function removeMatch(text: string, pattern: RegExp): string | null {
  const paddedText = ` ${text}`;
  return pattern.test(paddedText) ? paddedText.replace(pattern, '').trim() : null;
}
