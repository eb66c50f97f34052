import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import { AppError, throwIfCancelled } from './errors';
import type { ServerErrorCode } from './types';

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** What an openapi-fetch method resolves to. A proxy's error page arrives as a string. */
export interface FetchResult<Data> {
  data?: Data;
  error?: { code?: ServerErrorCode } | string;
  response: Response;
}

function toAppError({ error, response }: FetchResult<unknown>): AppError {
  const serverCode = typeof error === 'object' ? error?.code : undefined;
  const code = serverCode ?? (response.status >= 500 ? 'service_unavailable' : 'unknown');
  return new AppError(code, `The server responded with status ${response.status} (${code})`);
}

/** Resolves to the response body. The timeout covers the whole exchange; failures are AppErrors. */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  { timeoutMs = REQUEST_TIMEOUT_MS, signal }: RequestOptions = {},
): Promise<Data> {
  if (signal) throwIfCancelled(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  let result: FetchResult<Data>;
  try {
    result = await send(controller.signal);
  } catch (cause) {
    if (signal) throwIfCancelled(signal);
    throw controller.signal.aborted
      ? new AppError('timeout', `No response within ${timeoutMs} ms`, { cause })
      : new AppError('no_connection', 'The server could not be reached', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }

  if (!result.response.ok) throw toAppError(result);
  return result.data as Data;
}
