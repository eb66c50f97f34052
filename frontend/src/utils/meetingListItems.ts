import { startOfDay } from 'date-fns/startOfDay';

import type { Meeting } from '../types/meeting';

export type MeetingListItem =
  { kind: 'day'; key: string; dayMs: number } | { kind: 'meeting'; key: string; meeting: Meeting };

/** Puts a heading before the first meeting of each local day. `meetings` is sorted by date. */
export function groupMeetingsByDay(meetings: readonly Meeting[]): MeetingListItem[] {
  const items: MeetingListItem[] = [];
  let previousDayMs: number | null = null;
  for (const meeting of meetings) {
    const dayMs = startOfDay(meeting.createdAt).getTime();
    if (dayMs !== previousDayMs) items.push({ kind: 'day', key: `day-${dayMs}`, dayMs });
    items.push({ kind: 'meeting', key: meeting.id, meeting });
    previousDayMs = dayMs;
  }
  return items;
}
