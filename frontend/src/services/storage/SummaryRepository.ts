import type { SummaryRecord } from '../../types/summary';
import { getSummaryKey } from './keys';
import type { RecordStore } from './RecordStore';
import { summaryRecordSchema } from './schemas';

export class SummaryRepository {
  constructor(private readonly records: RecordStore) {}

  loadRecord(uid: string, meetingId: string): Promise<SummaryRecord | null> {
    return this.records.read(getSummaryKey(uid, meetingId), summaryRecordSchema);
  }

  /** See `RecordStore.update`. */
  updateRecord(
    uid: string,
    meetingId: string,
    updateData: (current: SummaryRecord | null) => SummaryRecord | null,
  ): Promise<SummaryRecord | null> {
    return this.records.update(getSummaryKey(uid, meetingId), summaryRecordSchema, updateData);
  }
}
