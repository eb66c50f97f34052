import { toSingleLine } from '../../utils/text';

// `~` is strikethrough in GitHub's dialect. `&` is special only where it starts an entity.
const INLINE_SYNTAX = /[\\`*_[\]<~]|&(?=#?\w+;)/g;
const LEADING_BLOCK_MARKER = /^[#>+-]/;
const LEADING_LIST_NUMBER = /^(\d+)([.)])(?= |$)/;
const CLOSING_HEADING_MARKER = / (#+)$/;

/** Returns one line that renders as `text` in a heading, a list item or a paragraph. */
export function escapeMarkdown(text: string): string {
  return toSingleLine(text)
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LEADING_BLOCK_MARKER, '\\$&')
    .replace(LEADING_LIST_NUMBER, '$1\\$2')
    .replace(CLOSING_HEADING_MARKER, ' \\$1');
}
