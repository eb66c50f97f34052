import { AppError, getErrorCode, throwIfCancelled } from '../../services/api/errors';
import { toApiGlossary } from '../../services/api/glossary';
import { type Lang, LANGS } from '../../types/language';
import { selectIsOnline } from '../app/selectors';
import { ignoreReportedError } from '../ignoreReportedError';
import { updateMeeting } from '../meetings/persistence';
import { selectMeetingById } from '../meetings/selectors';
import { selectGlossary } from '../profile/selectors';
import { readSummaryRecord, updateSummaryRecord } from '../transcripts/persistence';
import type { AppThunk } from '../types';
import { runAttempts } from './attempts';
import { generateSummary } from './generation';
import { selectSummaryProgress } from './selectors';
import { translationRequestChanged } from './slice';
import { getOriginalSummary, toSummaryContent, toTranslatedSummary } from './summaryContent';

function restartGeneration(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updateMeeting(meetingId, { status: 'summarizing' }));
    await dispatch(generateSummary(meetingId));
  };
}

/** One attempt at translating the meeting's summary and adding the result to its record. */
function translateSummary(
  meetingId: string,
  lang: Lang,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const record = await dispatch(readSummaryRecord(meetingId));
    const original = record && getOriginalSummary(record);
    if (!original) throw new AppError('storage_failed', `Meeting ${meetingId} has no summary`);
    if (record.byLang[lang]) return;

    const glossary = toApiGlossary(selectGlossary(getState()));
    const response = await api.translateSummary(
      { summaryLang: lang, summary: toSummaryContent(original), glossary },
      signal,
    );
    const summary = toTranslatedSummary(response, original, lang);
    throwIfCancelled(signal);
    const isStored = await dispatch(
      updateSummaryRecord(meetingId, (current) =>
        current?.byLang[original.lang]?.generatedAt === original.generatedAt
          ? { ...current, byLang: { ...current.byLang, [lang]: summary } }
          : null,
      ),
    );
    // The original was regenerated while the request ran.
    if (!isStored) await dispatch(translateSummary(meetingId, lang, signal));
  };
}

function runTranslation(
  meetingId: string,
  lang: Lang,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(translationRequestChanged({ meetingId, lang, request: { kind: 'pending' } }));
    try {
      const attempt = (): Promise<void> => dispatch(translateSummary(meetingId, lang, signal));
      const record = await dispatch(readSummaryRecord(meetingId));
      if (!record?.byLang[lang]) await dispatch(runAttempts(attempt, signal));
      dispatch(translationRequestChanged({ meetingId, lang, request: undefined }));
    } catch (error) {
      if (signal.aborted) return;
      const request = { kind: 'failed', code: getErrorCode(error) } as const;
      dispatch(translationRequestChanged({ meetingId, lang, request }));
    }
  };
}

/** Translates a finished summary into `lang`, unless it has been. A failure appears in the view. */
export function requestSummaryInLang(input: {
  meetingId: string;
  lang: Lang;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tasks }) => {
    const { meetingId, lang } = input;
    if (selectMeetingById(getState(), meetingId)?.status !== 'summarized') return;
    await tasks.runTask(meetingId, `summary/${lang}`, (signal) =>
      dispatch(runTranslation(meetingId, lang, signal)),
    );
  };
}

/** Repeats whatever failed: the summary, or its translations. A failure appears in the view. */
export function retrySummary(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = selectMeetingById(getState(), meetingId)?.status;
    const isRecordLost = status === 'summarized' && !(await dispatch(readSummaryRecord(meetingId)));
    if (status === 'summaryFailed' || isRecordLost) {
      return dispatch(restartGeneration(meetingId)).catch(ignoreReportedError);
    }
    const translations = selectSummaryProgress(getState(), meetingId)?.translations;
    const failedLangs = LANGS.filter((lang) => translations?.[lang]?.kind === 'failed');
    await Promise.all(
      failedLangs.map((lang) => dispatch(requestSummaryInLang({ meetingId, lang }))),
    );
  };
}

/**
 * Fills in missing translations, and replaces an outdated summary in every language. If it
 * rejects, the old summary is shown again.
 */
export function regenerateSummary(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectMeetingById(getState(), meetingId)?.status !== 'summarized') return;
    // Waiting for a connection would hide a readable summary for as long as the outage lasts.
    if (!selectIsOnline(getState())) throw new AppError('no_connection', 'The phone is offline');
    await dispatch(restartGeneration(meetingId));
  };
}

export function toggleActionItem(input: {
  meetingId: string;
  actionId: string;
}): AppThunk<Promise<void>> {
  const { meetingId, actionId } = input;
  return async (dispatch) => {
    await dispatch(
      updateSummaryRecord(meetingId, (record) => {
        if (!record) return null;
        const ids = record.completedActionIds ?? [];
        const completedActionIds = ids.includes(actionId)
          ? ids.filter((id) => id !== actionId)
          : [...ids, actionId];
        return { ...record, completedActionIds };
      }),
    );
  };
}
