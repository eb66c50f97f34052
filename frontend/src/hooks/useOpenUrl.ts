import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Opens a page outside the app, and says so when no app can open it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  return (url) => void device.openUrl(url).catch(() => showToast(t('errors.linkFailed')));
}
