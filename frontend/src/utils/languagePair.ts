import type { Lang, LanguagePair } from '../types/language';

/** Choosing the other side's language swaps the pair, so that the sides always differ. */
export function setPairSide(
  pair: LanguagePair,
  side: keyof LanguagePair,
  lang: Lang,
): LanguagePair {
  const { sourceLang, targetLang } = pair;
  const changedPair = { sourceLang, targetLang, [side]: lang };
  return changedPair.sourceLang === changedPair.targetLang
    ? { sourceLang: targetLang, targetLang: sourceLang }
    : changedPair;
}
