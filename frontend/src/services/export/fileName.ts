import { format } from 'date-fns/format';

import type { Meeting } from '../../types/meeting';
import { toSingleLine } from '../../utils/text';

const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_TITLE = 'Meeting';

// Reserved on a file system that the file may be sent to.
const RESERVED_CHARACTERS = /[/\\*?"<>|]/g;
// Bidirectional controls can disguise the extension; a lone surrogate has no UTF-8 encoding.
const UNSAFE_CHARACTERS = /[\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
// A code point with its combining marks, emoji modifiers and joined emoji, or a flag.
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u0300-\u036f\u20e3\ufe0f\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

/** Measures the decomposed form, which iOS uses for file names. */
function countBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let result = '';
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    if (countBytes(result + grapheme) > maxBytes) break;
    result += grapheme;
  }
  return result;
}

/** Returns `<title>-<YYYY-MM-DD>.md`, with the phone's local date, as one safe path component. */
export function buildFileName({ title, createdAt }: Pick<Meeting, 'title' | 'createdAt'>): string {
  const suffix = `-${format(new Date(createdAt), 'yyyy-MM-dd')}.md`;
  const safeTitle = title
    .replace(/:/g, '-')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(UNSAFE_CHARACTERS, '');
  // A leading dot would hide the file.
  const visibleTitle = toSingleLine(safeTitle).replace(/^[. ]+/, '');
  const baseName = truncateToBytes(visibleTitle, MAX_FILE_NAME_BYTES - suffix.length).trimEnd();
  return (baseName || FALLBACK_TITLE) + suffix;
}
