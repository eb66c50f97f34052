import type { Network } from '../../src/types/services';

/** NetInfo's web build misses the `online` and `offline` events in Chromium. */
export function createBrowserNetwork(): Network {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}
