import { type AxiosInstance, create as createAxios, HttpStatusCode, isAxiosError } from 'axios';
import { toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  onUnauthorized: () => void;
}

export function createApiClient(apiUrl: string, credentials?: Credentials): AxiosInstance {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    // Repeats the key for each value of an array, without brackets.
    paramsSerializer: { indexes: null },
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    if (error.response?.status === HttpStatusCode.Unauthorized) {
      credentials?.onUnauthorized();
    }
    throw toApiError(error);
  });
  return client;
}
