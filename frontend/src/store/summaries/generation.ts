/** Takes a meeting from `summarizing` to `summarized` or `summaryFailed`. */
import { MAX_SEGMENT_TEXT_LENGTH } from '../../config/limits';
import { AppError, getErrorCode, throwIfCancelled } from '../../services/api/errors';
import { toApiGlossary } from '../../services/api/glossary';
import type { Segment } from '../../types/meeting';
import type { Summary } from '../../types/summary';
import { hasSpeech, truncateText } from '../../utils/text';
import { ignoreReportedError } from '../ignoreReportedError';
import { updateMeeting } from '../meetings/persistence';
import { selectMeetings } from '../meetings/selectors';
import { selectGlossary, selectReaderLang } from '../profile/selectors';
import { readSegments, readSummaryRecord, updateSummaryRecord } from '../transcripts/persistence';
import { fillAllTranslations } from '../transcripts/translations';
import type { AppThunk } from '../types';
import { runAttempts } from './attempts';
import { generationFailed } from './slice';
import { findStillCompletedIds, getOriginalSummary, toSummary } from './summaryContent';

function haveSameText(left: readonly Segment[], right: readonly Segment[]): boolean {
  return (
    left.length === right.length &&
    left.every((segment, position) => segment.originalText === right[position]?.originalText)
  );
}

/** Resolves to the stored summary, unless there is none or a line has been corrected since. */
function readCurrentSummary(meetingId: string): AppThunk<Promise<Summary | undefined>> {
  return async (dispatch) => {
    const record = await dispatch(readSummaryRecord(meetingId));
    return record && !record.isOutdated ? getOriginalSummary(record) : undefined;
  };
}

/** Requests a summary of the transcript and stores it. */
function createSummary(meetingId: string, signal: AbortSignal): AppThunk<Promise<Summary>> {
  return async (dispatch, getState, { api, services }) => {
    const lang = selectReaderLang(getState());
    const segments = await dispatch(readSegments(meetingId));
    const spokenSegments = segments.filter(hasSpeech).map(({ index, originalText }) => ({
      index,
      originalText: truncateText(originalText, MAX_SEGMENT_TEXT_LENGTH),
    }));
    if (spokenSegments.length === 0) {
      throw new AppError('storage_failed', `Meeting ${meetingId} has no readable speech`);
    }
    const glossary = toApiGlossary(selectGlossary(getState()));
    const response = await api.createSummary(
      { summaryLang: lang, segments: spokenSegments, glossary },
      signal,
    );
    const createId = (): string => services.device.createUuid();
    const summary = toSummary(response, { meetingId, lang, segments, createId });

    // A line can be corrected while the request runs.
    const isOutdated = !haveSameText(segments, await dispatch(readSegments(meetingId)));
    throwIfCancelled(signal);
    await dispatch(
      updateSummaryRecord(meetingId, (previous) => ({
        byLang: { [lang]: summary },
        completedActionIds: findStillCompletedIds(summary, previous),
        isOutdated,
      })),
    );
    return summary;
  };
}

/** One attempt. A current summary is kept, and with it its other languages and its ticks. */
function runAttempt(meetingId: string, signal: AbortSignal): AppThunk<Promise<Summary>> {
  return async (dispatch, getState) => {
    const langs = [selectReaderLang(getState())];
    try {
      await dispatch(fillAllTranslations(meetingId, langs, signal));
    } catch (error) {
      // A new summary is made from the originals, so it does not depend on the translations.
      if (await dispatch(readCurrentSummary(meetingId))) throw error;
    }
    const currentSummary = await dispatch(readCurrentSummary(meetingId));
    return currentSummary ?? dispatch(createSummary(meetingId, signal));
  };
}

function markSummarized({ meetingId, topics }: Summary): AppThunk<Promise<boolean>> {
  const topicTitles = topics.map(({ title }) => title);
  return updateMeeting(meetingId, { status: 'summarized', topicTitles });
}

function runGeneration(meetingId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const attempt = (): Promise<Summary> => dispatch(runAttempt(meetingId, signal));
      await dispatch(markSummarized(await dispatch(runAttempts(attempt, signal))));
    } catch (error) {
      const code = getErrorCode(error);
      // The status stays `summarizing` if the session ended, so the next sign-in starts again.
      if (signal.aborted || code === 'invalid_token') throw error;
      const hasEarlierSummary = (await dispatch(readSummaryRecord(meetingId))) !== null;
      const status = hasEarlierSummary ? 'summarized' : 'summaryFailed';
      dispatch(generationFailed({ meetingId, code }));
      await dispatch(updateMeeting(meetingId, { status }));
      throw error;
    }
  };
}

/** For a meeting with the status `summarizing`. Rejects after the failure is in the state. */
export function generateSummary(meetingId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { tasks }) =>
    tasks.runTask(meetingId, 'summary', (signal) => dispatch(runGeneration(meetingId, signal)));
}

function resumeSummary(meetingId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A current summary exists if the app was killed between storing it and storing the status.
    const summary = await dispatch(readCurrentSummary(meetingId));
    if (summary) await dispatch(markSummarized(summary));
    else await dispatch(generateSummary(meetingId));
  };
}

/** Starts again each summary that was unfinished when the app was killed or signed out. */
export function resumeSummaries(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, status } of selectMeetings(getState())) {
      if (status === 'summarizing') dispatch(resumeSummary(id)).catch(ignoreReportedError);
    }
  };
}
