import { normalizeText } from '../src/search/text';
import type { Intent, Interpretation, InterpretRequest } from '../src/services/apiTypes';
import { buildIntent } from './builders';

const FIELDS_BY_KEYWORD: Record<string, Partial<Intent>> = {
  ramen: { cuisine: 'ramen' },
  thai: { cuisine: 'thai' },
  coffee: { cuisine: 'coffee' },
  tacos: { cuisine: 'tacos' },
  mexican: { cuisine: 'mexican' },
  georgian: { cuisine: 'georgian' },
  cheap: { maxPriceLevel: 2 },
  cheaper: { maxPriceLevel: 1 },
  nearby: { distancePreference: 'near' },
  closest: { sortBy: 'distance' },
  vegan: { dietary: ['vegan'] },
  patio: { amenities: ['outdoor_seating'] },
  romantic: { unsupportedTerms: ['romantic'] },
  'drive thru': { amenities: ['drive_through'] },
  'open now': { openNow: true },
  'open late': { openLate: true },
  'in chicago': { locationQuery: 'chicago' },
};

const UNINTELLIGIBLE_TRANSCRIPT = 'mhm';

/** A fake of `/interpret`. A transcript with filters and no cuisine is a follow-up. */
export async function interpretByKeyword(request: InterpretRequest): Promise<Interpretation> {
  const text = normalizeText(request.transcript);
  const matches = Object.entries(FIELDS_BY_KEYWORD).filter(([keyword]) => text.includes(keyword));
  const fields: Partial<Intent> = Object.assign({}, ...matches.map(([, value]) => value));
  const hasKnownTerms = matches.length > 0;
  const isFollowUp =
    request.previousIntent !== undefined &&
    hasKnownTerms &&
    (fields.cuisine === undefined || text.endsWith('instead'));
  return {
    intent: hasKnownTerms
      ? buildIntent({ ...(isFollowUp && request.previousIntent), ...fields })
      : buildIntent(
          text === UNINTELLIGIBLE_TRANSCRIPT ? { command: 'none' } : { keywords: [text] },
        ),
    relevance: Object.fromEntries((request.places ?? []).map(place => [place.placeId, 1])),
    isFollowUp,
    hasKnownTerms,
  };
}
