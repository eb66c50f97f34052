/** The key layout of format 1. docs/storage.md describes each record. */

export const DEVICE_PREFIX = 'device/';
export const SESSION_KEY = `${DEVICE_PREFIX}session`;
export const READER_LANG_KEY = `${DEVICE_PREFIX}readerLang`;
export const REMOVAL_PREFIX = 'removal/';
export const DELETION_REQUEST_PREFIX = 'deletionRequest/';

const MEETING_KEY_PATTERN = /^account\/[^/]+\/meeting\/([^/]+)\/(?:segments\/(\d+)$)?/;

export function getAccountPrefix(uid: string): string {
  return `account/${uid}/`;
}

export function getProfileKey(uid: string): string {
  return `${getAccountPrefix(uid)}profile`;
}

export function getMeetingPrefix(uid: string, meetingId: string): string {
  return `${getAccountPrefix(uid)}meeting/${meetingId}/`;
}

export function getIndexEntryKey(uid: string, meetingId: string): string {
  return `${getMeetingPrefix(uid, meetingId)}entry`;
}

export function getSummaryKey(uid: string, meetingId: string): string {
  return `${getMeetingPrefix(uid, meetingId)}summary`;
}

export function getSegmentPageKey(uid: string, meetingId: string, pageNumber: number): string {
  return `${getMeetingPrefix(uid, meetingId)}segments/${pageNumber}`;
}

export function getUnreadableCopyKey(key: string, nowMs: number): string {
  return `${key}.unreadable-${nowMs}`;
}

/** Maps each meeting that has a key in `keys` to its segment page numbers, in ascending order. */
export function groupPagesByMeeting(keys: readonly string[]): Map<string, number[]> {
  const pagesByMeeting = new Map<string, number[]>();
  for (const key of keys) {
    const [, meetingId, pageNumber] = MEETING_KEY_PATTERN.exec(key) ?? [];
    if (meetingId === undefined) continue;
    const pageNumbers = pagesByMeeting.get(meetingId) ?? [];
    if (pageNumber !== undefined) pageNumbers.push(Number(pageNumber));
    pagesByMeeting.set(meetingId, pageNumbers);
  }
  for (const pageNumbers of pagesByMeeting.values()) pageNumbers.sort((a, b) => a - b);
  return pagesByMeeting;
}
