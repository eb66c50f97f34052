/** Conversions between the server's summaries and the stored ones. */
import { AppError } from '../../services/api/errors';
import type { SummaryContent, SummaryResponse } from '../../services/api/types';
import type { Lang } from '../../types/language';
import type { Segment } from '../../types/meeting';
import type { ActionItem, Summary, SummaryRecord } from '../../types/summary';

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

function isOnlyItemOfSegment(item: ActionItem, summary: Summary): boolean {
  const items = summary.actionItems?.filter((other) => other.segmentIndex === item.segmentIndex);
  return item.segmentIndex !== null && items?.length === 1;
}

/**
 * Returns the ids of the items of a regenerated `summary` that were ticked in `previous`: those
 * with the same text, or that are the only item of the same segment in both.
 */
export function findStillCompletedIds(summary: Summary, previous: SummaryRecord | null): string[] {
  const wasCompleted = (item: ActionItem): boolean =>
    Object.values(previous?.byLang ?? {}).some((previousSummary) =>
      previousSummary.actionItems?.some(
        (previousItem) =>
          previous?.completedActionIds?.includes(previousItem.id) &&
          (previousItem.text === item.text ||
            (previousItem.segmentIndex === item.segmentIndex &&
              isOnlyItemOfSegment(previousItem, previousSummary) &&
              isOnlyItemOfSegment(item, summary))),
      ),
    );
  return (summary.actionItems ?? []).filter(wasCompleted).map(({ id }) => id);
}
