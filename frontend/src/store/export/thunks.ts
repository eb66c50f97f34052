import { AppError, withErrorCode } from '../../services/api/errors';
import type { ExportContent } from '../../services/export/exportContent';
import { buildFileName } from '../../services/export/fileName';
import { buildMarkdown } from '../../services/export/markdown';
import { buildSummaryText } from '../../services/export/summaryText';
import type { Lang } from '../../types/language';
import { requireUid } from '../auth/selectors';
import { selectMeetingById } from '../meetings/selectors';
import { getOriginalSummary } from '../summaries/summaryContent';
import { readSegments, readSummaryRecord } from '../transcripts/persistence';
import type { AppThunk } from '../types';

export interface ExportRequest {
  meetingId: string;
  /** If the summary has not been made in this language, the original one is exported. */
  summaryLang: Lang;
}

function readExportContent(request: ExportRequest): AppThunk<Promise<ExportContent>> {
  return async (dispatch, getState) => {
    const { meetingId, summaryLang } = request;
    const segments = await dispatch(readSegments(meetingId));
    const record = await dispatch(readSummaryRecord(meetingId));
    const meeting = selectMeetingById(getState(), meetingId);
    if (!meeting) throw new AppError('export_failed', `Meeting ${meetingId} does not exist`);

    const summary = record && (record.byLang[summaryLang] ?? getOriginalSummary(record) ?? null);
    return {
      meeting,
      segments,
      summary,
      completedActionIds: record?.completedActionIds ?? [],
      lang: summary?.lang ?? summaryLang,
    };
  };
}

/** Opens the share sheet with the meeting as a Markdown file. */
export function exportMeeting(request: ExportRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const content = await withErrorCode('export_failed', dispatch(readExportContent(request)));
    const file = {
      uid: requireUid(getState()),
      meetingId: request.meetingId,
      fileName: buildFileName(content.meeting),
      content: buildMarkdown(content),
    };
    await withErrorCode('export_failed', services.sharing.shareMarkdownFile(file));
  };
}

/** Opens the share sheet with the summary as plain text. */
export function shareSummary(request: ExportRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const content = await withErrorCode('export_failed', dispatch(readExportContent(request)));
    await withErrorCode('export_failed', services.sharing.shareText(buildSummaryText(content)));
  };
}
