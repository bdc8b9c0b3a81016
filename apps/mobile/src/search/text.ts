/** Lower-cases `text` and removes what recognizers write inconsistently: accents, punctuation. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/đ/g, 'd')
    .replace(/&/g, ' and ')
    .replace(/#/g, ' number ')
    .replace(/[\s.,!?;:"“”()/_…–—-]+/g, ' ')
    .trim();
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats "1 mile" or "2 miles". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns the non-empty strings of `items`, without duplicates. */
export function compactTexts(items: (string | null | undefined | false)[]): string[] {
  return [...new Set(items.filter((item): item is string => Boolean(item)))];
}
