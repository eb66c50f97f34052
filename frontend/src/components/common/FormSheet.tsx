import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../styles/useTheme';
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
  /** Called once the sheet has slid in, which is when a field can take the focus. */
  onOpened: () => void;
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
  onOpened,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { durations } = useTheme();
  const handleOpened = useEffectEvent(onOpened);

  useEffect(() => {
    const timer = setTimeout(() => handleOpened(), durations.normal);
    return () => clearTimeout(timer);
  }, [durations.normal]);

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
