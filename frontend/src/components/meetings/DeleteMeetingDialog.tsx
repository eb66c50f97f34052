import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { deleteMeeting } from '../../store/meetings/thunks';
import type { Meeting } from '../../types/meeting';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteMeetingDialogProps {
  /** The dialog is open while this is set. */
  meeting: Meeting | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteMeetingDialog({
  meeting,
  onClose,
  onDeleted,
}: DeleteMeetingDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { run, isRunning, errorMessage, clearError } = useCommand();
  if (!meeting) return null;

  const confirmDeletion = (): Promise<void> =>
    run(async () => {
      await dispatch(deleteMeeting(meeting.id));
      device.playHaptic('warning');
      onClose();
      onDeleted?.();
    });

  return (
    <ConfirmDialog
      isVisible
      title={t('meetings.deletion.title')}
      message={t('meetings.deletion.message', { title: meeting.title })}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isRunning}
      error={errorMessage}
      onConfirm={confirmDeletion}
      onCancel={() => {
        clearError();
        onClose();
      }}
    />
  );
}
