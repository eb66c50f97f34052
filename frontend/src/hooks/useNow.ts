import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

const REFRESH_INTERVAL_MS = 15_000;

/** The time in milliseconds, for text that depends on the clock, such as "Today". */
export function useNow(): number {
  const { device } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setNowMs(Date.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = device.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);

  return nowMs;
}
