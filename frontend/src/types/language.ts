export const LANGS = ['zh', 'en', 'vi'] as const;

export type Lang = (typeof LANGS)[number];

export interface LanguagePair {
  sourceLang: Lang;
  targetLang: Lang;
}

/** Each language's name in its own script, whatever the interface language. */
export const LANGUAGE_NAMES: Record<Lang, string> = {
  zh: '中文',
  en: 'English',
  vi: 'Tiếng Việt',
};

/** BCP 47 tags, for screen readers and font selection. */
export const LANGUAGE_TAGS: Record<Lang, string> = {
  zh: 'zh-Hans',
  en: 'en',
  vi: 'vi',
};
