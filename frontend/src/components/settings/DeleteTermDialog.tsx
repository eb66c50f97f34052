import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { deleteGlossaryEntry } from '../../store/profile/thunks';
import type { GlossaryEntry } from '../../types/profile';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteTermDialogProps {
  /** The dialog is open while this is set. */
  entry: GlossaryEntry | null;
  onClose: () => void;
}

export function DeleteTermDialog({ entry, onClose }: DeleteTermDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { run, isRunning, errorMessage, clearError } = useCommand();
  if (!entry) return null;

  const confirmDeletion = (): Promise<void> =>
    run(async () => {
      await dispatch(deleteGlossaryEntry(entry.id));
      device.playHaptic('warning');
      onClose();
    });

  return (
    <ConfirmDialog
      isVisible
      title={t('settings.glossary.deleteTitle')}
      message={t('settings.glossary.deleteMessage', { term: entry.term })}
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
