import { getLocales, type Locale } from 'react-native-localize';
import { deviceLocale, getSpeechLanguage } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getLocales: jest.fn(),
  uses24HourClock: () => true,
}));

it("reports the device's region", () => {
  expect(deviceLocale.getCountryCode()).toBe('GB');
});

it("reports the device's clock format", () => {
  expect(deviceLocale.uses24HourClock()).toBe(true);
});

it.each([
  [['en-AU', 'en-US'], 'en-AU'],
  [['hi-IN', 'en-IN'], 'en-IN'],
  [['en-DE'], 'en-US'],
  [['fr-FR'], 'en-US'],
])('converts the preferred languages %j to the speech language %s', (tags, expectedTag) => {
  jest.mocked(getLocales).mockReturnValue(tags.map(languageTag => ({ languageTag } as Locale)));

  expect(getSpeechLanguage()).toBe(expectedTag);
});
