import { LANGUAGE_TAGS, type Lang } from '../types/language';
import { useInterfaceLang } from './useInterfaceLang';

/**
 * The `accessibilityLanguage` for text in `lang`, or else in the interface's language. VoiceOver
 * reads it from the focused element, not from the texts inside it.
 */
export function useLanguageTag(lang?: Lang): string {
  const interfaceLang = useInterfaceLang();
  return LANGUAGE_TAGS[lang ?? interfaceLang];
}
