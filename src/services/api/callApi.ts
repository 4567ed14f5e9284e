import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';
import {
  buildRequest,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@persiana/contracts/core/endpoint';
import { errorBodySchema } from '@persiana/contracts/core/errors';
import { i18n } from '@/i18n';
import { setOnline } from '@/stores/useConnectionStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { endSession } from '../session/endSession';
import { ApiError } from './ApiError';
import { getServerUrl } from './serverUrl';

const DEFAULT_TIMEOUT_MS = 15_000;

const http = axios.create();
// Repeating a command is safe, because it carries its commandId.
axiosRetry(http, {
  retries: 1,
  shouldResetTimeout: true,
  retryCondition: (error) => error.response === undefined,
});

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = errorBodySchema.safeParse(error.response?.data);
  // A reply in another shape comes from a proxy or a captive portal, not from our server.
  setOnline(body.success);
  if (!body.success || !error.response) {
    return new ApiError(null, 'unreachable', i18n.t('offline.body'));
  }
  const { code, message, fields } = body.data.error;
  return new ApiError(error.response.status, code, message, fields);
}

export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: Pick<AxiosRequestConfig, 'onUploadProgress'> = {},
): Promise<OutputOf<E>> {
  const { token } = useSessionStore.getState();
  try {
    const response = await http.request({
      ...buildRequest(endpoint, input),
      ...options,
      baseURL: getServerUrl(),
      timeout: endpoint.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
    setOnline(true);
    return response.data as OutputOf<E>;
  } catch (cause) {
    const error = toApiError(cause);
    const isCurrentToken = token !== null && token === useSessionStore.getState().token;
    if (error instanceof ApiError && error.status === 401 && isCurrentToken) {
      await endSession({ hasExpired: true });
    }
    throw error;
  }
}
