import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Asks before a form with typed text is closed. */
export function DiscardDialog({
  isVisible,
  onDiscard,
  onKeepEditing,
}: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
