import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const { device } = useServices();
  useEffect(() => {
    if (message) device.announce(message);
  }, [device, message]);
}
