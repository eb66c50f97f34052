import { selectConnectionState, selectPauseReason } from '../store/live/selectors';
import type { ConnectionState } from '../types/live';
import { useAppSelector } from './useAppStore';

export type LiveStatus = ConnectionState['kind'] | 'paused';

/** The one word that describes the live meeting. A pause outranks the connection's state. */
export function useLiveStatus(): LiveStatus {
  return useAppSelector((state) =>
    selectPauseReason(state) === null ? selectConnectionState(state).kind : 'paused',
  );
}
