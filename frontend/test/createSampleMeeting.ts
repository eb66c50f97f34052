import { addSeconds } from 'date-fns';

import { SCRIPT_LINES, type ScriptLine } from '../dev/fakeServer/script';
import { createSummary, getSegmentText } from '../dev/fakeServer/scriptedText';
import type { Lang } from '../src/types/language';
import type { Meeting, Segment } from '../src/types/meeting';
import type { SummaryRecord } from '../src/types/summary';

const SEGMENT_INTERVAL_MS = 8000;

export interface SampleMeeting {
  meeting: Meeting;
  segments: Segment[];
  summaryRecord: SummaryRecord | null;
}

export interface SampleMeetingOptions extends Partial<Meeting> {
  segmentCount?: number;
  script?: ScriptLine[];
  /** The languages that a meeting with status "summarized" has a summary in. */
  summaryLangs?: Lang[];
}

function createSegments(meeting: Meeting, script: ScriptLine[], segmentCount: number): Segment[] {
  return Array.from({ length: segmentCount }, (_, index) => ({
    id: `${meeting.id}-${index}`,
    meetingId: meeting.id,
    index,
    startMs: index * SEGMENT_INTERVAL_MS,
    endMs: index * SEGMENT_INTERVAL_MS + 5000,
    ...getSegmentText(script[index % script.length]!, meeting),
    isFinal: true,
  }));
}

function createSummaryRecord(meeting: Meeting, segments: Segment[], langs: Lang[]): SummaryRecord {
  const segmentIndexes = segments.map((segment) => segment.index);
  const byLang: SummaryRecord['byLang'] = {};
  for (const lang of langs) {
    const { actionItems, ...summary } = createSummary(lang, segmentIndexes);
    byLang[lang] = {
      ...summary,
      meetingId: meeting.id,
      lang,
      actionItems: actionItems.map((item, index) => ({ ...item, id: `action-${index}` })),
      generatedAt: meeting.createdAt,
    };
  }
  return { byLang };
}

/** A stored meeting made from the fake server's script; summarised unless `status` differs. */
export function createSampleMeeting({
  segmentCount = SCRIPT_LINES.length,
  script = SCRIPT_LINES,
  summaryLangs = ['en', 'vi', 'zh'],
  ...fields
}: SampleMeetingOptions = {}): SampleMeeting {
  const createdAt = fields.createdAt ?? new Date().toISOString();
  const durationSec = fields.durationSec ?? (segmentCount * SEGMENT_INTERVAL_MS) / 1000;
  const isUnfinished = fields.status === 'live' || fields.status === 'paused';
  const meeting: Meeting = {
    id: 'sample-meeting',
    title: 'Packaging supplier call',
    createdAt,
    endedAt: isUnfinished ? null : addSeconds(createdAt, durationSec).toISOString(),
    durationSec,
    sourceLang: 'en',
    targetLang: 'vi',
    status: 'summarized',
    hasPendingAudio: false,
    gaps: [],
    ...fields,
  };
  const segments = createSegments(meeting, script, segmentCount);
  if (meeting.status !== 'summarized') return { meeting, segments, summaryRecord: null };

  const summaryRecord = createSummaryRecord(meeting, segments, summaryLangs);
  const topicTitles = Object.values(summaryRecord.byLang)[0]?.topics.map((topic) => topic.title);
  return { meeting: { topicTitles, ...meeting }, segments, summaryRecord };
}
