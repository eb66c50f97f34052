/** Fills in the translations that segments lack, through POST /translate. */
import { MAX_SEGMENT_TEXT_LENGTH, MAX_TRANSLATION_ITEMS } from '../../config/limits';
import { AppError } from '../../services/api/errors';
import { toApiGlossary } from '../../services/api/glossary';
import type { TranslationItem } from '../../services/api/types';
import type { Lang } from '../../types/language';
import type { Segment } from '../../types/meeting';
import { getTextInLang, hasSpeech, lacksTranslation, truncateText } from '../../utils/text';
import { selectGlossary } from '../profile/selectors';
import type { AppThunk } from '../types';
import { readSegments, updateSegments } from './persistence';

export interface MissingTranslation {
  segment: Segment;
  previousSegment: Segment | undefined;
  lang: Lang;
}

const CONCURRENT_REQUEST_COUNT = 3;

/** Lists each empty translation column and each of `extraLangs` that a segment has no text in. */
export function findMissingTranslations(
  segments: readonly Segment[],
  extraLangs: readonly Lang[],
): MissingTranslation[] {
  const distinctLangs = [...new Set(extraLangs)];
  const missing: MissingTranslation[] = [];
  segments.forEach((segment, position) => {
    if (!hasSpeech(segment)) return;
    const previousSegment = segments[position - 1];
    if (lacksTranslation(segment)) {
      missing.push({ segment, previousSegment, lang: segment.targetLang });
    }
    for (const lang of distinctLangs) {
      if (lang !== segment.targetLang && getTextInLang(segment, lang) === null) {
        missing.push({ segment, previousSegment, lang });
      }
    }
  });
  return missing;
}

function toTranslationItem({
  segment,
  previousSegment,
  lang,
}: MissingTranslation): TranslationItem {
  return {
    text: truncateText(segment.originalText, MAX_SEGMENT_TEXT_LENGTH),
    targetLang: lang,
    context: truncateText(previousSegment?.originalText ?? '', MAX_SEGMENT_TEXT_LENGTH),
  };
}

function withTranslation(segment: Segment, lang: Lang, text: string): Segment {
  return lang === segment.targetLang
    ? { ...segment, translatedText: text }
    : { ...segment, extraTranslations: { ...segment.extraTranslations, [lang]: text } };
}

/** Sends one request and stores its results. Resolves to the items that were not translated. */
export function translateBatch(
  meetingId: string,
  batch: readonly MissingTranslation[],
  signal: AbortSignal,
): AppThunk<Promise<MissingTranslation[]>> {
  return async (dispatch, getState, { api }) => {
    const glossary = toApiGlossary(selectGlossary(getState()));
    const texts = await api.translateItems(
      { items: batch.map(toTranslationItem), glossary },
      signal,
    );
    const results = batch.map((item, position) => ({ ...item, text: texts[position] ?? '' }));
    const translated = results.filter(({ text }) => text !== '');

    const applyResults = (stored: Segment): Segment =>
      translated
        .filter(({ segment }) => segment.index === stored.index)
        // A line that was corrected during the request does not take the old text's translation.
        .filter(({ segment }) => segment.originalText === stored.originalText)
        .reduce((updated, { lang, text }) => withTranslation(updated, lang, text), stored);
    const indexes = translated.map(({ segment }) => segment.index);
    const storedSegments = await dispatch(updateSegments(meetingId, indexes, applyResults));

    const storedIndexes = storedSegments.map(({ index }) => index);
    return results.filter(
      ({ segment, text }) => text === '' || !storedIndexes.includes(segment.index),
    );
  };
}

/** Translates everything that the meeting lacks. Stops, and rejects, if a whole batch fails. */
export function fillAllTranslations(
  meetingId: string,
  extraLangs: readonly Lang[],
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const queue = findMissingTranslations(await dispatch(readSegments(meetingId)), extraLangs);
    const drainQueue = async (): Promise<void> => {
      while (queue.length > 0) {
        const batch = queue.splice(0, MAX_TRANSLATION_ITEMS);
        const failed = await dispatch(translateBatch(meetingId, batch, signal));
        // During a processor outage each request succeeds with empty texts, after up to 13 s.
        if (failed.length === batch.length) {
          throw new AppError('processor_unavailable', 'No item of the batch was translated');
        }
      }
    };
    try {
      await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue));
    } finally {
      // After one failure, the other loops send no further request.
      queue.length = 0;
    }
  };
}
