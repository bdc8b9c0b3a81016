import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../types';

const DEFAULT_SPEECH_LANGUAGE = 'en-US';
const SPEECH_LANGUAGES = [DEFAULT_SPEECH_LANGUAGE, 'en-AU', 'en-GB', 'en-IE', 'en-IN', 'en-ZA'];

export const deviceLocale: DeviceLocale = { getCountryCode: getCountry, uses24HourClock };

/** Returns the user's preferred variant of English, the only language that the app interprets. */
export function getSpeechLanguage(): string {
  const locale = getLocales().find(({ languageTag }) => SPEECH_LANGUAGES.includes(languageTag));
  return locale?.languageTag ?? DEFAULT_SPEECH_LANGUAGE;
}
