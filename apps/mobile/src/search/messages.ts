import type { Place } from '../services/apiTypes';
import { formatRadius } from './formatting';
import { canWidenSearch } from './radius';
import type {
  CompletedSearch,
  DisplayFormat,
  DistanceUnit,
  EmptyOutcome,
  SearchErrorKind,
} from './types';

const NO_BREAK_SPACE = '\u00a0';

interface ErrorDescription {
  title: string;
  message: string;
  action: 'retry' | 'choose_location';
}

interface EmptyDescription {
  title: string;
  message: string;
  canWiden: boolean;
  /** The covered cities to offer, when the area has no data. */
  cities: Place[];
}

const ERROR_DESCRIPTIONS: Record<SearchErrorKind, ErrorDescription> = {
  no_speech: {
    title: 'Didn’t catch that. Try again.',
    message: 'Say a dish, a cuisine or a restaurant.',
    action: 'retry',
  },
  transcription_timeout: {
    title: 'That took too long',
    message: 'Speech recognition didn’t answer. Say it again, or type it.',
    action: 'retry',
  },
  transcription_failed: {
    title: 'Couldn’t hear you',
    message: 'Speech recognition stopped. Say it again, or type it.',
    action: 'retry',
  },
  location_required: {
    title: 'Where should we look?',
    message: 'Location is off. Type a city, neighborhood or street.',
    action: 'choose_location',
  },
  location_unknown: {
    title: 'Couldn’t find that place',
    message: 'Check the spelling, or try a nearby city.',
    action: 'choose_location',
  },
  location_unavailable: {
    title: 'Couldn’t find your location',
    message: 'Check that location is turned on, or type a place instead.',
    action: 'retry',
  },
  timeout: {
    title: 'That took too long',
    message: 'Your connection may be slow. No need to say it again.',
    action: 'retry',
  },
  unreachable: {
    title: 'Couldn’t connect',
    message: 'Check your connection. No need to say it again.',
    action: 'retry',
  },
  rate_limited: {
    title: 'Too many searches',
    message: 'Saybite is busy. Give it a moment.',
    action: 'retry',
  },
  refused: {
    title: 'Something went wrong',
    message: 'The problem is on our side. No need to say it again.',
    action: 'retry',
  },
};

export const OFFLINE_MESSAGE = 'You’re offline. Search is paused until you reconnect.';

export function describeError(errorKind: SearchErrorKind): ErrorDescription {
  return ERROR_DESCRIPTIONS[errorKind];
}

export function describeEmptySearch(
  { search, coverage }: EmptyOutcome,
  format: DisplayFormat,
): EmptyDescription {
  const originName = search.origin.name ?? 'you';
  if (coverage?.isCovered === false) {
    const suggestion = coverage.cities.length > 0 ? ' Try a city that it covers.' : '';
    return {
      title: 'Not in this area yet',
      message: `Saybite has no restaurants near ${originName}.${suggestion}`,
      canWiden: false,
      cities: coverage.cities,
    };
  }
  const subject = search.intent.openNow ? 'Nothing like that is open' : 'Nothing like that';
  const radius = formatRequestedRadius(search, format);
  const canWiden = canWidenSearch(search);
  const suggestion = canWiden ? '' : ' Try another craving.';
  return {
    title: 'No matches nearby',
    message: `${subject} within ${radius} of ${originName}.${suggestion}`,
    canWiden,
    cities: [],
  };
}

/** The radius in Settings is set in kilometers, so it appears in both units. */
function formatRequestedRadius(search: CompletedSearch, { unit }: DisplayFormat): string {
  const formatIn = (radiusUnit: DistanceUnit) =>
    formatRadius(search.requestedRadiusKm, radiusUnit).replace(' ', NO_BREAK_SPACE);
  return unit === 'mi' && search.intent.radiusKm === null
    ? `${formatIn('km')} (${formatIn('mi')})`
    : formatIn(unit);
}
