import type { StorageProblem } from '../../services/storage/RecordStore';
import type { RootState } from '../types';

export function selectIsOnline(state: RootState): boolean {
  return state.app.isOnline;
}

export function selectStorageNotice(state: RootState): StorageProblem | null {
  return state.app.storageNotice;
}
