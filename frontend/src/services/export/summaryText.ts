import { formatActionItem, toSingleLine } from '../../utils/text';
import { type ExportContent, formatMeetingDetails, formatNotCapturedNote } from './exportContent';
import { EXPORT_LABELS } from './labels';

function joinLines(lines: string[]): string {
  return lines.map(toSingleLine).join('\n');
}

/** Builds the summary as plain text, for chat apps. */
export function buildSummaryText(content: ExportContent): string {
  const { meeting, summary, completedActionIds, lang } = content;
  const labels = EXPORT_LABELS[lang];
  const topicBlocks = summary?.topics.map(({ title, points }) =>
    joinLines([title, ...points.map((point) => `• ${point}`)]),
  );
  const actionLines = (summary?.actionItems ?? []).map(
    (item) => `${completedActionIds.includes(item.id) ? '☑' : '☐'} ${formatActionItem(item)}`,
  );
  const blocks = [
    joinLines([meeting.title, formatMeetingDetails(meeting)]),
    formatNotCapturedNote(content),
    ...(topicBlocks ?? [labels.noSummary]),
    actionLines.length > 0 ? joinLines([labels.actionItems, ...actionLines]) : null,
  ];
  return blocks.filter(Boolean).join('\n\n');
}
