/** Conversions between the server's summaries and the stored ones. */
import { AppError } from '../../services/api/errors';
import type { SummaryContent, SummaryResponse } from '../../services/api/types';
import type { Lang } from '../../types/language';
import type { Segment } from '../../types/meeting';
import type { ActionItem, Summary, SummaryRecord } from '../../types/summary';
import { formatActionItem } from '../../utils/text';

interface SummarySource {
  meetingId: string;
  lang: Lang;
  segments: readonly Segment[];
  createId: () => string;
}

/** Removes each reference to a segment that does not exist. */
export function toSummary(response: SummaryResponse, source: SummarySource): Summary {
  const { meetingId, lang, segments, createId } = source;
  if (response.topics.length === 0) {
    throw new AppError('processor_unavailable', 'The summary has no topic');
  }
  const indexes = new Set(segments.map(({ index }) => index));
  const checkReference = (index: number | null): number | null =>
    index !== null && indexes.has(index) ? index : null;
  return {
    meetingId,
    lang,
    topics: response.topics.map((topic) => ({
      ...topic,
      segmentIndex: checkReference(topic.segmentIndex),
    })),
    actionItems: response.actionItems.map((item) => ({
      ...item,
      id: createId(),
      segmentIndex: checkReference(item.segmentIndex),
    })),
    generatedAt: new Date().toISOString(),
    model: response.model,
  };
}

export function toSummaryContent({ topics, actionItems = [] }: Summary): SummaryContent {
  return {
    topics: topics.map(({ title, points, segmentIndex = null }) => ({
      title,
      points,
      segmentIndex,
    })),
    actionItems: actionItems.map(({ text, owner, dueDate, segmentIndex }) => ({
      text,
      owner,
      dueDate,
      segmentIndex,
    })),
  };
}

/** Takes the texts from `response`, and the action ids and segment references from `original`. */
export function toTranslatedSummary(
  response: SummaryResponse,
  original: Summary,
  lang: Lang,
): Summary {
  const { topics, actionItems = [] } = original;
  if (
    response.topics.length !== topics.length ||
    response.actionItems.length !== actionItems.length
  ) {
    throw new AppError('processor_unavailable', 'The translated summary has another structure');
  }
  return {
    meetingId: original.meetingId,
    lang,
    topics: topics.map((topic, position) => ({
      ...topic,
      ...response.topics[position],
      segmentIndex: topic.segmentIndex,
    })),
    actionItems: actionItems.map((item, position) => ({
      ...item,
      ...response.actionItems[position],
      segmentIndex: item.segmentIndex,
    })),
    generatedAt: new Date().toISOString(),
    model: response.model,
  };
}

/** Returns the summary that was made from the transcript; the others are its translations. */
export function getOriginalSummary(record: SummaryRecord): Summary | undefined {
  return Object.values(record.byLang).sort(
    (a, b) => Date.parse(a.generatedAt) - Date.parse(b.generatedAt),
  )[0];
}

function findSameItems(item: ActionItem, summary: Summary): ActionItem[] {
  const description = formatActionItem(item);
  return summary.actionItems?.filter((other) => formatActionItem(other) === description) ?? [];
}

/**
 * Returns the ids of the items of a regenerated `summary` that were ticked in `previous`. Text,
 * owner and due date must identify the item in both: a wrong tick is worse than a lost one.
 */
export function findStillCompletedIds(summary: Summary, previous: SummaryRecord | null): string[] {
  const previousSummary = previous?.byLang[summary.lang];
  if (!previousSummary) return [];
  const wasCompleted = (item: ActionItem): boolean => {
    const [previousItem, ...duplicates] = findSameItems(item, previousSummary);
    if (!previousItem || duplicates.length > 0 || findSameItems(item, summary).length > 1) {
      return false;
    }
    return previous.completedActionIds?.includes(previousItem.id) ?? false;
  };
  return (summary.actionItems ?? []).filter(wasCompleted).map(({ id }) => id);
}
