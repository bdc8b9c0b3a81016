import axios, { AxiosError, HttpStatusCode, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import { coverageSchema, interpretationSchema, placeListSchema } from './apiSchemas';
import { ApiError, type ApiClient, type ApiErrorKind } from './apiTypes';

/** The limit of one request. The search pipeline also limits each of its stages. */
const REQUEST_TIMEOUT_MS = 8000;

export function createApiClient(baseUrl: string): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The server ignores axios's default array format, `dietary[]=vegan`.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(
    schema: v.GenericSchema<unknown, Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    try {
      const response = await httpClient.request<unknown>(config);
      return v.parse(schema, response.data);
    } catch (error) {
      throw new ApiError(getErrorKind(error), `Request to ${config.url} failed: ${String(error)}`);
    }
  }

  return {
    interpretTranscript: (data, signal) =>
      sendRequest(interpretationSchema, { method: 'post', url: '/interpret', data, signal }),
    searchPlaces: (params, signal) =>
      sendRequest(placeListSchema, { url: '/places', params, signal }),
    geocodeLocation: (params, signal) =>
      sendRequest(placeListSchema, { url: '/geocode', params, signal }),
    getCoverage: (params, signal) =>
      sendRequest(coverageSchema, { url: '/coverage', params, signal }),
  };
}

function getErrorKind(error: unknown): ApiErrorKind {
  if (!axios.isAxiosError(error)) {
    return 'refused';
  }
  if (error.code === AxiosError.ERR_CANCELED) {
    return 'aborted';
  }
  if (!error.response) {
    return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  }
  return error.response.status === HttpStatusCode.TooManyRequests ? 'rate_limited' : 'refused';
}
