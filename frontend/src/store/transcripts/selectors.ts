import { createSelector } from '@reduxjs/toolkit';

import type { Segment } from '../../types/meeting';
import { lacksTranslation } from '../../utils/text';
import type { RootState } from '../types';
import type { OpenTranscript, TranscriptStatus } from './slice';

const NO_SEGMENTS: Segment[] = [];

export function selectOpenTranscript(
  state: RootState,
  meetingId: string,
): OpenTranscript | undefined {
  return state.transcripts.byMeetingId[meetingId];
}

export function selectTranscriptStatus(state: RootState, meetingId: string): TranscriptStatus {
  return selectOpenTranscript(state, meetingId)?.status ?? 'loading';
}

/** The finals of an open transcript. A segment keeps its identity until it changes. */
export function selectSegments(state: RootState, meetingId: string): Segment[] {
  return selectOpenTranscript(state, meetingId)?.segments ?? NO_SEGMENTS;
}

export const selectHasUntranslatedLines = createSelector([selectSegments], (segments): boolean =>
  segments.some(lacksTranslation),
);
