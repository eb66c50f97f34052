import type { Lang } from '../../types/language';
import type { GlossaryEntry, TextSize, UserProfile } from '../../types/profile';
import type { RootState } from '../types';

const EMPTY_GLOSSARY: GlossaryEntry[] = [];

export function selectProfile(state: RootState): UserProfile | null {
  return state.profile.profile;
}

export function selectReaderLang(state: RootState): Lang {
  return selectProfile(state)?.readerLang ?? state.profile.deviceLang;
}

export function selectTextSize(state: RootState): TextSize {
  return selectProfile(state)?.textSize ?? 'medium';
}

export function selectGlossary(state: RootState): GlossaryEntry[] {
  return selectProfile(state)?.glossary ?? EMPTY_GLOSSARY;
}
