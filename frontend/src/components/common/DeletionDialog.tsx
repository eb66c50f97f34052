import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useCommand } from '../../hooks/useCommand';
import { ConfirmDialog } from './ConfirmDialog';

interface DeletionDialogProps {
  title: string;
  message: string;
  /** If it rejects, the dialog stays open and shows the error. */
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a deletion and runs it. It is open for as long as it is mounted. */
export function DeletionDialog({
  title,
  message,
  onDelete,
  onClose,
}: DeletionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { run, isRunning, errorMessage } = useCommand();

  const confirmDeletion = (): Promise<void> =>
    run(async () => {
      await onDelete();
      device.playHaptic('warning');
      onClose();
    });

  return (
    <ConfirmDialog
      isVisible
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isRunning}
      error={errorMessage}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
