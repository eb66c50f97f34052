import type { KeyValueStore } from '../../types/services';
import { AccountRepository } from './AccountRepository';
import { getMeetingPrefix } from './keys';
import { MeetingRepository } from './MeetingRepository';
import { RecordStore, type StorageProblem } from './RecordStore';
import { SegmentRepository } from './SegmentRepository';
import { SummaryRepository } from './SummaryRepository';

export interface Repositories {
  accounts: AccountRepository;
  meetings: MeetingRepository;
  segments: SegmentRepository;
  summaries: SummaryRepository;
  /** Returns a store whose keys belong to one meeting and are deleted with it. */
  openMeetingStore(uid: string, meetingId: string): KeyValueStore;
  /** Completes the deletions that were interrupted when the app was killed. */
  finishDeletions(): Promise<void>;
}

export function createRepositories(
  store: KeyValueStore,
  reportProblem: (problem: StorageProblem) => void,
): Repositories {
  const records = new RecordStore(store, reportProblem);
  const segments = new SegmentRepository(records);
  const summaries = new SummaryRepository(records);
  const meetings = new MeetingRepository(records, segments, summaries);
  return {
    accounts: new AccountRepository(records, meetings),
    meetings,
    segments,
    summaries,
    openMeetingStore: (uid, meetingId) => records.openScope(getMeetingPrefix(uid, meetingId)),
    finishDeletions: () => records.finishRemovals(),
  };
}
