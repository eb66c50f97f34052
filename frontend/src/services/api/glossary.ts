import type { GlossaryEntry } from '../../types/profile';
import type { ApiGlossaryEntry } from './types';

export function toApiGlossary(entries: readonly GlossaryEntry[]): ApiGlossaryEntry[] {
  return entries.map(({ term, translations }) => ({ term, translations }));
}
