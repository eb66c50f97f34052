import type { Segment } from '../../types/meeting';
import { formatActionItem, hasSpeech } from '../../utils/text';
import { escapeMarkdown } from './escapeMarkdown';
import {
  type ExportContent,
  formatMeetingDetails,
  formatNotCapturedNote,
  formatTimestamp,
} from './exportContent';
import { EXPORT_LABELS, type ExportLabels } from './labels';

function buildSummaryBlocks({ summary, completedActionIds, lang }: ExportContent): string[] {
  const labels = EXPORT_LABELS[lang];
  if (!summary) return [labels.noSummary];

  const topicBlocks = summary.topics.flatMap(({ title, points }) => [
    `### ${escapeMarkdown(title)}`,
    points.map((point) => `- ${escapeMarkdown(point)}`).join('\n'),
  ]);
  const actionLines = (summary.actionItems ?? []).map((item) => {
    const checkbox = completedActionIds.includes(item.id) ? '[x]' : '[ ]';
    return `- ${checkbox} ${escapeMarkdown(formatActionItem(item))}`;
  });
  if (actionLines.length === 0) return topicBlocks;
  return [...topicBlocks, `### ${labels.actionItems}`, actionLines.join('\n')];
}

function buildTranscriptLine(segment: Segment, labels: ExportLabels): string {
  const timestamp = `[${formatTimestamp(segment.startMs)}]`;
  if (!hasSpeech(segment)) return `${timestamp} ${labels.notTranscribed}`;
  const translation = escapeMarkdown(segment.translatedText) || labels.notTranslated;
  return `${timestamp} ${escapeMarkdown(segment.originalText)} — ${translation}`;
}

/** Each transcript line is its own paragraph, because a renderer joins adjacent lines. */
export function buildMarkdown(content: ExportContent): string {
  const { meeting, segments, lang } = content;
  const blocks = [
    `# ${escapeMarkdown(meeting.title)}`,
    formatMeetingDetails(meeting),
    '## Summary',
    formatNotCapturedNote(content),
    ...buildSummaryBlocks(content),
    '## Transcript',
    ...segments.map((segment) => buildTranscriptLine(segment, EXPORT_LABELS[lang])),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
