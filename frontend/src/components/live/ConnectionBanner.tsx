import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectBacklogSec, selectConnectionState } from '../../store/live/selectors';
import { formatClock } from '../../utils/format';
import { Banner } from '../common/Banner';

const APPEARANCES = {
  reconnecting: { tone: 'warning', icon: 'cloud-offline-outline' },
  catchingUp: { tone: 'info', icon: 'cloud-upload-outline' },
  behind: { tone: 'warning', icon: 'cellular-outline' },
  serviceUnavailable: { tone: 'error', icon: 'alert-circle-outline' },
  limitReached: { tone: 'error', icon: 'speedometer-outline' },
} as const;

/** What is wrong with the connection, and how much audio waits to be transcribed. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const connection = useAppSelector(selectConnectionState);
  const backlogSec = useAppSelector(selectBacklogSec);
  if (connection.kind === 'connecting' || connection.kind === 'connected') return null;

  const reason = connection.kind === 'limitReached' ? connection.limit : connection.kind;
  return (
    <Banner
      isFullWidth
      {...APPEARANCES[connection.kind]}
      message={t(`live.banner.${reason}`)}
      detail={formatClock(backlogSec)}
    />
  );
}
