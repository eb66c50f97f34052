import type { Meeting } from '../../types/meeting';
import { hasSpeech } from '../../utils/text';
import { getIndexEntryKey, getMeetingPrefix } from './keys';
import { rebuildMeeting } from './rebuildMeeting';
import type { RecordStore } from './RecordStore';
import { meetingSchema } from './schemas';
import type { SegmentRepository } from './SegmentRepository';
import type { SummaryRepository } from './SummaryRepository';

/** The meeting index. Each entry is its own record, so a corrupt one affects no other meeting. */
export class MeetingRepository {
  constructor(
    private readonly records: RecordStore,
    private readonly segments: SegmentRepository,
    private readonly summaries: SummaryRepository,
  ) {}

  /** Reads no transcript, except to rebuild an entry that is corrupt or missing. */
  async loadMeetings(uid: string): Promise<Meeting[]> {
    const meetingIds = [...(await this.segments.listPagesByMeeting(uid)).keys()];
    const keys = meetingIds.map((meetingId) => getIndexEntryKey(uid, meetingId));
    const entries = await this.records.readMany(keys, meetingSchema);
    const meetings = await Promise.all(
      meetingIds.map((meetingId, index) => {
        const entry = entries[index];
        if (entry?.kind === 'valid') return entry.data;
        const isLost = entry?.kind === 'corrupt' || entry?.kind === 'missing';
        return isLost ? this.rebuildEntry(uid, meetingId) : null;
      }),
    );
    return meetings.filter((meeting) => meeting !== null);
  }

  async hasEndedMeetingWithSpeech(uid: string): Promise<boolean> {
    for (const { id, status } of await this.loadMeetings(uid)) {
      if (status === 'live' || status === 'paused') continue;
      if ((await this.segments.loadSegments(uid, id)).some(hasSpeech)) return true;
    }
    return false;
  }

  saveMeeting(uid: string, meeting: Meeting): Promise<void> {
    return this.records.write(getIndexEntryKey(uid, meeting.id), meetingSchema, meeting);
  }

  /** Removes every key of the meeting. Later writes to it are ignored. */
  deleteMeeting(uid: string, meetingId: string): Promise<void> {
    return this.records.removeTree(getMeetingPrefix(uid, meetingId));
  }

  private async rebuildEntry(uid: string, meetingId: string): Promise<Meeting> {
    const segments = await this.segments.loadSegments(uid, meetingId).catch(() => []);
    return rebuildMeeting(meetingId, segments, await this.summaries.loadRecord(uid, meetingId));
  }
}
