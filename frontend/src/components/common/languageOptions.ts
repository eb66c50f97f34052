import { LANGS, LANGUAGE_NAMES } from '../../types/language';

/** The three languages as options of a SegmentedControl or an OptionSheet. */
export const LANGUAGE_OPTIONS = LANGS.map((lang) => ({
  value: lang,
  label: LANGUAGE_NAMES[lang],
  lang,
}));
