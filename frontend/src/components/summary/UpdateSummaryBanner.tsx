import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getErrorCode } from '../../services/api/errors';
import { selectMeetingById } from '../../store/meetings/selectors';
import { selectSummaryRecord } from '../../store/summaries/selectors';
import { regenerateSummary } from '../../store/summaries/thunks';
import { selectHasUntranslatedLines } from '../../store/transcripts/selectors';
import type { RootState } from '../../store/types';
import { Banner } from '../common/Banner';

interface UpdateSummaryBannerProps {
  meetingId: string;
  isFullWidth?: boolean;
  onUpdateStarted?: () => void;
  onDismiss?: () => void;
}

function selectUpdateReason(
  state: RootState,
  meetingId: string,
): 'outdated' | 'untranslated' | null {
  if (selectMeetingById(state, meetingId)?.status !== 'summarized') return null;
  if (selectSummaryRecord(state, meetingId)?.isOutdated) return 'outdated';
  return selectHasUntranslatedLines(state, meetingId) ? 'untranslated' : null;
}

/** Offers a new summary after a correction, or else to fill in missing translations. */
export function UpdateSummaryBanner({
  meetingId,
  onUpdateStarted,
  ...bannerProps
}: UpdateSummaryBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reason = useAppSelector((state) => selectUpdateReason(state, meetingId));
  if (!reason) return null;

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
      message={t(`detail.summary.${reason}`)}
      action={{
        label: t(reason === 'outdated' ? 'detail.summary.update' : 'detail.summary.translateLines'),
        onPress: updateSummary,
      }}
    />
  );
}
