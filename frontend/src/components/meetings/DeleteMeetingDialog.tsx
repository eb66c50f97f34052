import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteMeeting } from '../../store/meetings/thunks';
import type { Meeting } from '../../types/meeting';
import { DeletionDialog } from '../common/DeletionDialog';

interface DeleteMeetingDialogProps {
  /** The dialog is open while this is set. */
  meeting: Meeting | null;
  onClose: () => void;
}

export function DeleteMeetingDialog({ meeting, onClose }: DeleteMeetingDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!meeting) return null;

  return (
    <DeletionDialog
      title={t('meetings.deletion.title')}
      message={t('meetings.deletion.message', { title: meeting.title })}
      onDelete={() => dispatch(deleteMeeting(meeting.id))}
      onClose={onClose}
    />
  );
}
