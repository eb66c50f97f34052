import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getErrorCode } from '../../services/api/errors';
import { regenerateSummary } from '../../store/summaries/thunks';
import { Banner } from '../common/Banner';

interface UpdateSummaryBannerProps {
  meetingId: string;
  isFullWidth?: boolean;
  onUpdateStarted?: () => void;
  onDismiss?: () => void;
}

/** Offers a new summary after a line was corrected. */
export function UpdateSummaryBanner({
  meetingId,
  onUpdateStarted,
  ...bannerProps
}: UpdateSummaryBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function updateSummary(): void {
    onUpdateStarted?.();
    dispatch(regenerateSummary(meetingId)).catch((error: unknown) =>
      showToast(getErrorMessage(getErrorCode(error))),
    );
  }

  return (
    <Banner
      {...bannerProps}
      tone="info"
      icon="sparkles-outline"
      message={t('detail.summary.outdated')}
      action={{ label: t('detail.summary.update'), onPress: updateSummary }}
    />
  );
}
