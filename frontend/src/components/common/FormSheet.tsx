import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { InlineMessage } from './InlineMessage';

interface FormSheetProps {
  title: string;
  /** While true, the sheet asks before it closes. */
  isDirty: boolean;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  error: string | null;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields above a Save button. It is open for as long as it is mounted. */
export function FormSheet({
  title,
  isDirty,
  isSaving,
  error,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <BottomSheet
        isVisible
        title={title}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            {error && <InlineMessage message={error} />}
            <Button label={t('common.save')} isLoading={isSaving} onPress={onSave} />
          </>
        }
      >
        {children}
      </BottomSheet>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
