import { createSelector } from '@reduxjs/toolkit';

import type { AppErrorCode } from '../../services/api/errors';
import type { Lang } from '../../types/language';
import type { Summary, SummaryRecord } from '../../types/summary';
import { selectIsOnline } from '../app/selectors';
import { selectMeetingById } from '../meetings/selectors';
import { selectOpenTranscript, selectTranscriptStatus } from '../transcripts/selectors';
import type { RootState } from '../types';
import type { SummaryProgress } from './slice';

export type SummaryView =
  | { kind: 'ready'; summary: Summary }
  | { kind: 'generating' }
  | { kind: 'waitingForConnection' }
  | { kind: 'failed'; code: AppErrorCode }
  | { kind: 'nothingToSummarise' }
  | { kind: 'notRequested' };

/** Undefined unless the transcript is open and a summary has been made. */
export function selectSummaryRecord(
  state: RootState,
  meetingId: string,
): SummaryRecord | undefined {
  return selectOpenTranscript(state, meetingId)?.summaryRecord ?? undefined;
}

export function selectSummaryProgress(
  state: RootState,
  meetingId: string,
): SummaryProgress | undefined {
  return state.summaries[meetingId];
}

export const selectSummaryView = createSelector(
  [
    selectMeetingById,
    selectTranscriptStatus,
    selectSummaryRecord,
    selectSummaryProgress,
    selectIsOnline,
    (_state: RootState, _meetingId: string, lang: Lang) => lang,
  ],
  (meeting, transcriptStatus, record, progress, isOnline, lang): SummaryView => {
    const pendingView: SummaryView = { kind: isOnline ? 'generating' : 'waitingForConnection' };
    switch (meeting?.status) {
      case 'ended':
        return meeting.hasPendingAudio ? pendingView : { kind: 'nothingToSummarise' };
      case 'summarizing':
        return pendingView;
      case 'summaryFailed':
        return { kind: 'failed', code: progress?.errorCode ?? 'service_unavailable' };
      case 'summarized': {
        if (transcriptStatus === 'loading') return { kind: 'generating' };
        if (!record) return { kind: 'failed', code: 'storage_failed' };
        const summary = record.byLang[lang];
        if (summary) return { kind: 'ready', summary };
        const request = progress?.translations[lang];
        if (!request) return { kind: 'notRequested' };
        return request.kind === 'failed' ? request : pendingView;
      }
      default:
        return { kind: 'notRequested' };
    }
  },
);
