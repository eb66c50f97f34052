/** Short enough that the match starts within two lines, also in Chinese on a narrow phone. */
const MAX_LEAD_LENGTH = 30;

/** Removes the start of `text`, at a word boundary if it has one, so that `matchStart` is near. */
export function trimBeforeMatch(text: string, matchStart: number): string {
  const lead = [...text.slice(0, matchStart)];
  if (lead.length <= MAX_LEAD_LENGTH) return text;
  const keptLead = lead.slice(-MAX_LEAD_LENGTH).join('');
  return `…${keptLead.slice(keptLead.indexOf(' ') + 1)}${text.slice(matchStart)}`;
}
