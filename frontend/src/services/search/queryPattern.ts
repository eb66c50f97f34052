/**
 * Turns a query into a regular expression that accepts each spelling of its characters. Texts are
 * searched as stored: on Hermes, normalising them costs several times more than matching them.
 */
import { Converter } from 'opencc-js/t2cn';

import { toSingleLine } from '../../utils/text';

const COMBINING_MARK = '[\\u0300-\\u036f]';
const COMBINING_MARKS = new RegExp(COMBINING_MARK, 'g');
const HAN_CHARACTER = /\p{Script=Han}/u;
const CHARACTER_CLASS_SYNTAX = /[\\\]^-]/g;

/** Latin, Greek, Cyrillic, Vietnamese, quotation marks, the Chinese full stop, full-width forms. */
const VARIANT_RANGES = [
  [0x21, 0x7e],
  [0xa1, 0x52f],
  [0x1e00, 0x1eff],
  [0x2018, 0x201d],
  [0x3002, 0x3002],
  [0xff01, 0xff5e],
] as const;

/** Characters that NFKD leaves distinct, but that a query should not have to distinguish. */
const EQUIVALENTS: Record<string, string> = {
  đ: 'd',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '。': '.',
};

/** Maps a character to all that differ from it only in case, diacritics or width, itself included. */
function buildVariantTable(): Map<string, string[]> {
  const characters = VARIANT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)),
  );
  // One string, because on Android each `normalize` and `toLowerCase` call crosses into Java.
  const foldedText = characters.join('\n').normalize('NFKD').toLowerCase();
  const baseCharacters = foldedText.replace(COMBINING_MARKS, '').split('\n');

  const variantsByBase = new Map<string, string[]>();
  const table = new Map<string, string[]>();
  characters.forEach((character, position) => {
    const folded = baseCharacters[position] ?? character;
    const base = EQUIVALENTS[folded] ?? folded;
    const variants = variantsByBase.get(base) ?? [];
    variants.push(character);
    variantsByBase.set(base, variants);
    table.set(character, variants);
  });
  return table;
}

// Both are built on first use, which keeps them out of the app's launch.
let variantTable: Map<string, string[]> | undefined;
let toSimplified: ((text: string) => string) | undefined;

function buildCharacterPattern(character: string): string {
  if (character === ' ') return '\\s+';
  if (HAN_CHARACTER.test(character)) {
    toSimplified ??= Converter({ from: 'tw', to: 'cn' });
    const simplified = toSimplified(character);
    return simplified === character ? character : `(?:${character}|${simplified})`;
  }
  variantTable ??= buildVariantTable();
  const variants = variantTable.get(character);
  // The table has all of ASCII, so any other character needs no escape.
  if (!variants) return character;
  return `[${variants.join('').replace(CHARACTER_CLASS_SYNTAX, '\\$&')}]${COMBINING_MARK}*`;
}

/** The result has no control characters, and no whitespace other than single spaces. */
export function normalizeQuery(query: string): string {
  return toSingleLine(query.normalize('NFC').replace(COMBINING_MARKS, ''));
}

// Every visible row asks for the same query.
let lastCompiled: { query: string; pattern: RegExp | null } = { query: '', pattern: null };

/** Returns a pattern without flags, or null for a blank query. */
export function compileQuery(query: string): RegExp | null {
  if (query !== lastCompiled.query) {
    const source = Array.from(normalizeQuery(query), buildCharacterPattern).join('');
    lastCompiled = { query, pattern: source === '' ? null : new RegExp(source) };
  }
  return lastCompiled.pattern;
}
