import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { AppErrorCode } from '../../services/api/errors';
import { selectUploadState } from '../../store/live/selectors';
import type { SummaryView } from '../../store/summaries/selectors';
import { requestSummaryInLang, retrySummary } from '../../store/summaries/thunks';
import type { Lang } from '../../types/language';
import { formatDuration } from '../../utils/format';
import { StatusView } from '../common/StatusView';

type Status = ComponentProps<typeof StatusView>;

interface SummaryStatusProps {
  meetingId: string;
  lang: Lang;
  view: Exclude<SummaryView, { kind: 'ready' }>;
}

/** A short backlog is the last sentence of an ordinary meeting, and not worth a state of its own. */
const MIN_SHOWN_BACKLOG_SEC = 10;

/** Why there is no summary on screen, and what happens next. */
export function SummaryStatus({ meetingId, lang, view }: SummaryStatusProps): ReactNode {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const dispatch = useAppDispatch();
  const upload = useAppSelector((state) => selectUploadState(state, meetingId));

  function getUploadStatus(): Status | null {
    if (!upload) return null;
    const duration = formatDuration(Math.max(1, upload.backlogSec), interfaceLang);
    if (['reconnecting', 'serviceUnavailable', 'limitReached'].includes(upload.connection.kind)) {
      return {
        icon: 'time-outline',
        tone: 'warning',
        title: t('detail.summary.uploadBlockedTitle'),
        message: t('detail.summary.uploadBlockedMessage', { duration }),
      };
    }
    if (upload.backlogSec < MIN_SHOWN_BACKLOG_SEC) return null;
    return {
      title: t('detail.summary.uploadingTitle'),
      message: t('detail.summary.uploadingMessage', { duration }),
    };
  }

  /** A failure that the user cannot act on reads as the service not answering. */
  function getFailureReason(code: AppErrorCode): string {
    if (code === 'summary_limit' || code === 'translate_limit') return getErrorMessage(code);
    if (code === 'storage_failed') return t('detail.summary.storageFailedMessage');
    return t('detail.summary.failedMessage');
  }

  function getStatus(): Status {
    switch (view.kind) {
      case 'generating':
        return (
          getUploadStatus() ?? {
            title: t('detail.summary.generatingTitle'),
            message: t('detail.summary.generatingMessage'),
          }
        );
      case 'waitingForConnection':
        return {
          icon: 'cloud-offline-outline',
          tone: 'warning',
          title: t('detail.summary.waitingTitle'),
          message: t('detail.summary.waitingMessage'),
        };
      case 'failed':
        return {
          icon: 'cloud-offline-outline',
          tone: 'error',
          title: t('detail.summary.failedTitle'),
          message: t('detail.summary.transcriptIsSafe', { reason: getFailureReason(view.code) }),
          action: {
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => dispatch(retrySummary(meetingId)),
          },
        };
      case 'nothingToSummarise':
        return {
          icon: 'chatbubble-ellipses-outline',
          title: t('detail.summary.nothingTitle'),
          message: t('detail.summary.nothingMessage'),
        };
      case 'notRequested':
        return {
          icon: 'language-outline',
          title: t('detail.summary.notRequestedTitle', { language: t(`common.languages.${lang}`) }),
          message: t('detail.summary.notRequestedMessage'),
          action: {
            label: t('detail.summary.translate'),
            onPress: () => dispatch(requestSummaryInLang({ meetingId, lang })),
          },
        };
    }
  }

  const status = getStatus();
  useAnnouncement(status.title);
  return <StatusView {...status} />;
}
