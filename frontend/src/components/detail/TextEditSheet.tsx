import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCommand } from '../../hooks/useCommand';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { DiscardDialog } from '../common/DiscardDialog';
import { FormField } from '../common/FormField';
import { InlineMessage } from '../common/InlineMessage';

interface TextEditSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialText: string;
  schema: z.ZodString;
  isMultiline?: boolean;
  /** Called only with changed text. If it rejects, the sheet stays open and shows the error. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one text, and asks before it discards a change. */
export function TextEditSheet({
  title,
  label,
  hint,
  initialText,
  schema,
  isMultiline = false,
  onSave,
  onClose,
}: TextEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning, errorMessage } = useCommand();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });

  const save = handleSubmit(({ text }) =>
    run(async () => {
      if (text !== initialText) await onSave(text);
      onClose();
    }),
  );

  function requestClose(): void {
    if (getValues('text') === initialText) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <>
      <BottomSheet
        isVisible
        title={title}
        onClose={requestClose}
        footer={<Button label={t('common.save')} isLoading={isRunning} onPress={save} />}
      >
        <FormField
          control={control}
          name="text"
          label={label}
          hint={hint}
          autoFocus
          multiline={isMultiline}
          selectTextOnFocus={!isMultiline}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => save()}
        />
        {errorMessage && <InlineMessage message={errorMessage} />}
      </BottomSheet>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
