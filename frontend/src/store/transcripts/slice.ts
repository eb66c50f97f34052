import { createSlice, current, type Draft, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Segment } from '../../types/meeting';
import type { SummaryRecord } from '../../types/summary';
import { signedOut } from '../auth/slice';
import { meetingDeleted } from '../meetings/slice';

export type TranscriptStatus = 'loading' | 'loaded' | 'failed';

/** Measured in finals. The wait doubles with each failure, so an outage cannot use up the limit. */
export interface TranslationBackoff {
  delaySegmentCount: number;
  retryAtSegmentCount: number;
}

export interface OpenTranscript {
  status: TranscriptStatus;
  /** The number of screens and live sessions that use the transcript. */
  openCount: number;
  /** Finals, in index order. */
  segments: Segment[];
  summaryRecord: SummaryRecord | null;
  /** By segment index, for the lines that POST /translate returned no text for. */
  translationBackoffs: Record<number, TranslationBackoff>;
}

export interface TranscriptsState {
  byMeetingId: Record<string, OpenTranscript>;
  isFaceToFaceOpen: boolean;
}

type MeetingAction<Payload = unknown> = PayloadAction<{ meetingId: string } & Payload>;

const initialState: TranscriptsState = { byMeetingId: {}, isFaceToFaceOpen: false };

/** Works on a plain, frozen copy: drafting 3,000 segments would make each save O(n) in proxies. */
function upsertSegments(transcript: Draft<OpenTranscript>, upserts: readonly Segment[]): void {
  const segments = [...current(transcript).segments];
  for (const segment of upserts) {
    const position = segments.findLastIndex(({ index }) => index <= segment.index);
    if (segments[position]?.index === segment.index) segments[position] = segment;
    else segments.splice(position + 1, 0, segment);
  }
  transcript.segments = freeze(segments);
}

const transcriptsSlice = createSlice({
  name: 'transcripts',
  initialState,
  reducers: {
    transcriptOpened(state, { payload }: MeetingAction) {
      const transcript = (state.byMeetingId[payload.meetingId] ??= {
        status: 'loading',
        openCount: 0,
        segments: [],
        summaryRecord: null,
        translationBackoffs: {},
      });
      transcript.openCount += 1;
      if (transcript.status === 'failed') transcript.status = 'loading';
    },
    transcriptLoaded(
      state,
      { payload }: MeetingAction<{ segments: Segment[]; summaryRecord: SummaryRecord | null }>,
    ) {
      const transcript = state.byMeetingId[payload.meetingId];
      if (transcript?.status !== 'loading') return;
      // Whatever was saved during the load is at least as new as what was read.
      const savedSegments = current(transcript).segments;
      transcript.segments = freeze(payload.segments);
      upsertSegments(transcript, savedSegments);
      transcript.summaryRecord ??= payload.summaryRecord;
      transcript.status = 'loaded';
    },
    transcriptLoadFailed(
      state,
      { payload }: MeetingAction<{ summaryRecord: SummaryRecord | null }>,
    ) {
      const transcript = state.byMeetingId[payload.meetingId];
      if (transcript?.status !== 'loading') return;
      transcript.summaryRecord ??= payload.summaryRecord;
      transcript.status = 'failed';
    },
    transcriptClosed(state, { payload }: MeetingAction) {
      const transcript = state.byMeetingId[payload.meetingId];
      if (!transcript) return;
      transcript.openCount -= 1;
      if (transcript.openCount === 0) delete state.byMeetingId[payload.meetingId];
    },
    finalSegmentSaved(state, { payload: segment }: PayloadAction<Segment>) {
      const transcript = state.byMeetingId[segment.meetingId];
      if (transcript) upsertSegments(transcript, [segment]);
    },
    segmentsUpdated(state, { payload }: MeetingAction<{ segments: Segment[] }>) {
      const transcript = state.byMeetingId[payload.meetingId];
      if (transcript) upsertSegments(transcript, payload.segments);
    },
    summaryRecordSaved(state, { payload }: MeetingAction<{ summaryRecord: SummaryRecord }>) {
      const transcript = state.byMeetingId[payload.meetingId];
      if (transcript) transcript.summaryRecord = payload.summaryRecord;
    },
    translationsFailed(state, { payload }: MeetingAction<{ indexes: number[] }>) {
      const transcript = state.byMeetingId[payload.meetingId];
      if (!transcript) return;
      const { segments, translationBackoffs } = transcript;
      for (const index of new Set(payload.indexes)) {
        const previous = translationBackoffs[index];
        const delaySegmentCount = previous ? 2 * previous.delaySegmentCount : 1;
        const retryAtSegmentCount = segments.length + delaySegmentCount;
        translationBackoffs[index] = { delaySegmentCount, retryAtSegmentCount };
      }
    },
    faceToFaceToggled(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isFaceToFaceOpen = isOpen;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(meetingDeleted, (state, { payload }) => {
        delete state.byMeetingId[payload.meetingId];
      })
      .addCase(signedOut, () => initialState);
  },
});

export const {
  transcriptOpened,
  transcriptLoaded,
  transcriptLoadFailed,
  transcriptClosed,
  finalSegmentSaved,
  segmentsUpdated,
  summaryRecordSaved,
  translationsFailed,
  faceToFaceToggled,
} = transcriptsSlice.actions;
export const transcriptsReducer = transcriptsSlice.reducer;
