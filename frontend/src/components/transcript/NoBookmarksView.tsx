import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '../common/StatusView';

export function NoBookmarksView(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="bookmark-outline"
      title={t('detail.transcript.noBookmarksTitle')}
      message={t('detail.transcript.noBookmarksMessage')}
    />
  );
}
