import { SUMMARY_ATTEMPT_COUNT, SUMMARY_RETRY_DELAY_MS } from '../../config/limits';
import { type AppErrorCode, getErrorCode, throwIfCancelled } from '../../services/api/errors';
import type { Network, Unsubscribe } from '../../types/services';
import { selectIsOnline } from '../app/selectors';
import type { AppThunk } from '../types';

/** Any other failure, such as a daily limit, would be the same on a second attempt. */
const TRANSIENT_CODES: readonly AppErrorCode[] = [
  'no_connection',
  'timeout',
  'processor_unavailable',
  'service_unavailable',
  'unknown',
];

/** Resolves when the phone is online or `signal` is aborted. */
async function waitForConnection(network: Network, signal: AbortSignal): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  await new Promise<void>((resolve) => {
    signal.addEventListener('abort', () => resolve(), { once: true });
    unsubscribe = network.subscribe((isOnline) => {
      if (isOnline) resolve();
    });
  });
  unsubscribe?.();
}

/** Runs `attempt` up to twice. Time offline, and a failure caused by going offline, use up none. */
export function runAttempts<Result>(
  attempt: () => Promise<Result>,
  signal: AbortSignal,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { services }) => {
    let failureCount = 0;
    for (;;) {
      throwIfCancelled(signal);
      if (!selectIsOnline(getState())) await waitForConnection(services.network, signal);
      throwIfCancelled(signal);
      try {
        return await attempt();
      } catch (error) {
        if (!TRANSIENT_CODES.includes(getErrorCode(error))) throw error;
        if (!selectIsOnline(getState())) continue;
        failureCount += 1;
        if (failureCount === SUMMARY_ATTEMPT_COUNT) throw error;
        await new Promise((resolve) => setTimeout(resolve, SUMMARY_RETRY_DELAY_MS));
        // The request can fail shortly before the phone reports that it is offline.
        if (!selectIsOnline(getState())) failureCount -= 1;
      }
    }
  };
}
