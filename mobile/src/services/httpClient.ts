import type { Language } from '@hoverbook/core/common/language';
import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isCancel,
} from 'axios';
import axiosRetry from 'axios-retry';
import { convertToApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 300;

// Plain HTTP is accepted for loopback only, where the token never leaves the machine.
const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

interface HttpClientHooks {
  getRequestContext(): { token: string | null; deviceId: string; language: Language };
  onTokenRefused(token: string): void;
  onReachabilityChange(isReachable: boolean): void;
}

function isRetryableRead(error: AxiosError): boolean {
  const hasServerFailed = (error.response?.status ?? 500) >= 500;
  return error.config?.method === 'get' && hasServerFailed && !isCancel(error);
}

export function createHttpClient(apiUrl: string, hooks: HttpClientHooks): AxiosInstance {
  if (!SECURE_URL_PATTERN.test(apiUrl)) {
    throw new Error(`apiUrl must use HTTPS unless its host is loopback, got "${apiUrl}".`);
  }
  const client = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
  });

  client.interceptors.request.use(config => {
    const { token, deviceId, language } = hooks.getRequestContext();
    config.headers.set({ 'Accept-Language': language, 'X-Device-Id': deviceId });
    if (token) config.headers.set('Authorization', `Bearer ${token}`, false);
    return config;
  });

  axiosRetry(client, {
    retries: 1,
    retryCondition: isRetryableRead,
    retryDelay: () => RETRY_DELAY_MS,
    shouldResetTimeout: true,
  });

  client.interceptors.response.use(
    response => {
      hooks.onReachabilityChange(true);
      return response;
    },
    (error: AxiosError) => {
      const { config, response } = error;
      if (!isCancel(error)) hooks.onReachabilityChange(response !== undefined);
      const token = config?.headers.get('Authorization', /^Bearer (.+)$/)?.[1];
      if (token && response?.status === 401) hooks.onTokenRefused(token);
      throw error;
    },
  );
  return client;
}

/** Sends a request with `token`, whichever member is signed in by the time it is sent. */
export function createTokenConfig(token: string | null): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Rejects with an `ApiError` when `request` fails. */
export async function getResponseData<Data>(request: Promise<AxiosResponse<Data>>): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    throw convertToApiError(error);
  }
}
