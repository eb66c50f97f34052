import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteGlossaryEntry } from '../../store/profile/thunks';
import type { GlossaryEntry } from '../../types/profile';
import { DeletionDialog } from '../common/DeletionDialog';

interface DeleteTermDialogProps {
  /** The dialog is open while this is set. */
  entry: GlossaryEntry | null;
  onClose: () => void;
}

export function DeleteTermDialog({ entry, onClose }: DeleteTermDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!entry) return null;

  return (
    <DeletionDialog
      title={t('settings.glossary.deleteTitle')}
      message={t('settings.glossary.deleteMessage', { term: entry.term })}
      onDelete={() => dispatch(deleteGlossaryEntry(entry.id))}
      onClose={onClose}
    />
  );
}
