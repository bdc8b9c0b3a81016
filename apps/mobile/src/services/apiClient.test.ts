import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { NEW_YORK } from '../../dev/fixedPlaces';
import { buildIntent, buildPlace } from '../../test/builders';
import { createApiClient } from './apiClient';
import type { PlaceQuery } from './apiTypes';

const adapter: jest.MockedFunction<AxiosAdapter> = jest.fn();
axios.defaults.adapter = adapter;

const api = createApiClient('https://api.example');
const { signal } = new AbortController();

function stubResponse(data: unknown, status = 200) {
  adapter.mockImplementation(async config => {
    const response = { data, status, statusText: '', headers: {}, config };
    if (status !== 200) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  });
}

function searchPlaces(query: Partial<PlaceQuery> = {}, requestSignal = signal) {
  return api.searchPlaces({ ...NEW_YORK, radiusKm: 5, ...query }, requestSignal);
}

const getRequestUrl = () => axios.getUri(adapter.mock.lastCall?.[0]);

describe('requests', () => {
  test('a list is sent as a repeated parameter', async () => {
    stubResponse([]);
    await searchPlaces({ dietary: ['vegan', 'halal'], amenities: [] });
    expect(getRequestUrl()).toBe(
      'https://api.example/places?lat=40.7295&lng=-73.9965&radiusKm=5&dietary=vegan&dietary=halal',
    );
  });

  test('text cannot add a parameter', async () => {
    stubResponse([]);
    await api.geocodeLocation({ q: 'a&lat=1#b;c' }, signal);
    expect(getRequestUrl()).toBe('https://api.example/geocode?q=a%26lat%3D1%23b%3Bc');
  });

  test('a transcript is posted as JSON', async () => {
    stubResponse({ intent: buildIntent(), relevance: {}, isFollowUp: false, hasKnownTerms: true });
    await api.interpretTranscript({ transcript: 'ramen' }, signal);
    expect(adapter.mock.lastCall?.[0]).toMatchObject({
      method: 'post',
      url: '/interpret',
      data: '{"transcript":"ramen"}',
    });
  });
});

describe('responses', () => {
  test.each(['2027-01-09T04:00:00Z', '2027-01-08T23:00:00-05:00'])(
    'a place that closes at %s is returned unchanged',
    async closesAt => {
      stubResponse([buildPlace({ closesAt })]);
      expect(await searchPlaces()).toEqual([buildPlace({ closesAt })]);
    },
  );

  test('an amenity of a newer server is dropped', async () => {
    stubResponse([{ ...buildPlace(), amenities: ['wifi', 'helipad'] }]);
    expect(await searchPlaces()).toMatchObject([{ amenities: ['wifi'] }]);
  });

  test('a website that is not HTTP is dropped', async () => {
    stubResponse([buildPlace({ website: 'shortcuts://run' })]);
    expect(await searchPlaces()).toMatchObject([{ website: null }]);
  });

  test.each([
    ['a web page', '<html>Sign in to this network</html>'],
    ['a latitude out of range', [buildPlace({ lat: 91 })]],
  ])('%s is a refusal', async (_description, body) => {
    stubResponse(body);
    await expect(searchPlaces()).rejects.toMatchObject({ kind: 'refused' });
  });
});

describe('errors', () => {
  test.each([
    [400, 'refused'],
    [429, 'rate_limited'],
    [503, 'refused'],
  ])('status %i is %s', async (status, kind) => {
    stubResponse({}, status);
    await expect(searchPlaces()).rejects.toMatchObject({ kind });
  });

  test.each([
    [AxiosError.ERR_NETWORK, 'unreachable'],
    [AxiosError.ETIMEDOUT, 'timeout'],
  ])('%s is %s', async (code, kind) => {
    adapter.mockRejectedValue(new AxiosError('no response', code));
    await expect(searchPlaces()).rejects.toMatchObject({ kind });
  });

  test('a cancelled request is aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(searchPlaces({}, controller.signal)).rejects.toMatchObject({ kind: 'aborted' });
  });
});
