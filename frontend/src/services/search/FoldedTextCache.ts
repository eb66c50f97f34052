/** A meeting's searchable text. Folded text has one line per segment or summary line. */
export interface FoldedMeeting {
  pages: { pageNumber: number; foldedText: string }[];
  summaryLines: string[];
  foldedSummary: string;
}

/** What searches have learned about one meeting since it last changed. */
export interface CacheEntry {
  /** Null if it has not been read, or did not fit. */
  text: FoldedMeeting | null;
  /** A folded query without a match in the text. A query that contains it has none either. */
  absentQuery: string | null;
}

/** At most 48 MB of UTF-16. The text of further meetings is read from storage when needed. */
const MAX_CHARACTER_COUNT = 24_000_000;

function countCharacters({ pages, foldedSummary }: FoldedMeeting): number {
  // The summary is held twice: as lines and folded.
  return pages.reduce((sum, page) => sum + page.foldedText.length, 2 * foldedSummary.length);
}

export class FoldedTextCache {
  private readonly entries = new Map<string, CacheEntry>();
  private characterCount = 0;

  /** Get the entry before reading the meeting: if it changes meanwhile, the entry is discarded. */
  getEntry(meetingId: string): CacheEntry {
    const entry = this.entries.get(meetingId) ?? { text: null, absentQuery: null };
    this.entries.set(meetingId, entry);
    return entry;
  }

  storeText(meetingId: string, entry: CacheEntry, text: FoldedMeeting): void {
    if (this.entries.get(meetingId) !== entry || entry.text) return;
    const characterCount = this.characterCount + countCharacters(text);
    if (characterCount > MAX_CHARACTER_COUNT) return;
    entry.text = text;
    this.characterCount = characterCount;
  }

  invalidateMeeting(meetingId: string): void {
    const text = this.entries.get(meetingId)?.text;
    if (text) this.characterCount -= countCharacters(text);
    this.entries.delete(meetingId);
  }

  clear(): void {
    this.entries.clear();
    this.characterCount = 0;
  }
}
