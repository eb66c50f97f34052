import { useTranslation } from 'react-i18next';

import type { Lang } from '../types/language';

/** The language that the interface is shown in, which follows the "I read" setting. */
export function useInterfaceLang(): Lang {
  return useTranslation().i18n.language as Lang;
}
