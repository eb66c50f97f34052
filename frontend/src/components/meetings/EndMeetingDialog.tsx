import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectConnectionState } from '../../store/live/selectors';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface EndMeetingDialogProps {
  isVisible: boolean;
  /** Called after `onClose`. */
  onEnd: () => void;
  onClose: () => void;
}

export function EndMeetingDialog({ isVisible, onEnd, onClose }: EndMeetingDialogProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useAppSelector((state) => selectConnectionState(state).kind === 'connected');

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('live.confirmEnd.title')}
      message={t(isConnected ? 'live.confirmEnd.message' : 'live.confirmEnd.bufferedMessage')}
      confirmLabel={t('live.confirmEnd.confirm')}
      cancelLabel={t('live.confirmEnd.cancel')}
      isDestructive
      onConfirm={() => {
        onClose();
        onEnd();
      }}
      onCancel={onClose}
    />
  );
}
