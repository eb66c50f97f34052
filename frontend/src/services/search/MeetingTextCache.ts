import type { MeetingText } from './meetingText';

/** What searches have learned about one meeting since it last changed. */
export interface CacheEntry {
  /** Null if it has not been read, or did not fit. */
  meetingText: MeetingText | null;
  /** A normalised query without a match in the text. A query that contains it has none either. */
  absentQuery: string | null;
}

/** At most 48 MB of UTF-16. The text of further meetings is read from storage when needed. */
const MAX_CHARACTER_COUNT = 24_000_000;

export class MeetingTextCache {
  private readonly entries = new Map<string, CacheEntry>();
  private characterCount = 0;

  /** Get the entry before reading the meeting: if it changes meanwhile, the entry is discarded. */
  getEntry(meetingId: string): CacheEntry {
    const entry = this.entries.get(meetingId) ?? { meetingText: null, absentQuery: null };
    this.entries.set(meetingId, entry);
    return entry;
  }

  storeText(meetingId: string, entry: CacheEntry, meetingText: MeetingText): void {
    if (this.entries.get(meetingId) !== entry || entry.meetingText) return;
    const characterCount = this.characterCount + meetingText.text.length;
    if (characterCount > MAX_CHARACTER_COUNT) return;
    entry.meetingText = meetingText;
    this.characterCount = characterCount;
  }

  invalidateMeeting(meetingId: string): void {
    this.characterCount -= this.entries.get(meetingId)?.meetingText?.text.length ?? 0;
    this.entries.delete(meetingId);
  }

  clear(): void {
    this.entries.clear();
    this.characterCount = 0;
  }
}
