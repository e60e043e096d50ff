import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { t } from '../i18n';
import { setOnline } from '../store/connection';
import { endSession, useSession } from '../store/session';
import { ApiError } from './errors';
import { apiOrigin } from './origin';

const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5_000;

const http = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

/** Asks the server whether it is there, and records the outcome as the connection's state. */
export async function probeServer(): Promise<void> {
  try {
    await http.get('/health', { baseURL: apiOrigin(), timeout: PROBE_TIMEOUT_MS, validateStatus: null });
    setOnline(true);
  } catch {
    setOnline(false);
  }
}

function errorBody({ data, headers }: AxiosResponse): Partial<Pick<ApiError, 'code' | 'message' | 'fields'>> {
  if (!String(headers['content-type']).includes('json')) return {};
  // A download asks for bytes, so its error arrives as bytes too.
  return data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Sends a request in the current session. Fails with an `ApiError`, unless the caller aborts it. */
export async function send<Answer>(
  request: AxiosRequestConfig,
  token = useSession.getState().token,
): Promise<Answer> {
  try {
    const response = await http.request<Answer>({
      ...request,
      baseURL: apiOrigin(),
      headers: { ...request.headers, Authorization: token ? `Bearer ${token}` : undefined },
    });
    setOnline(true);
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { response } = error;
    if (!response) {
      // One lost request does not prove that the connection is gone.
      void probeServer();
      const kind = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
      throw new ApiError({ kind, message: t(`account.connection.${kind}`) });
    }
    setOnline(true);
    // A late 401 for an earlier session must not end the present one.
    if (response.status === 401 && token && token === useSession.getState().token) await endSession();
    const { code, message = t('account.connection.http'), fields } = errorBody(response);
    throw new ApiError({ kind: 'http', status: response.status, code, message, fields });
  }
}
