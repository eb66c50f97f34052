import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCommand } from '../../hooks/useCommand';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';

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
  const { run, isRunning, errorMessage } = useCommand();
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });

  const submitForm = handleSubmit(({ text }) =>
    run(async () => {
      if (text !== initialText) await onSave(text);
      onClose();
    }),
  );

  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      isSaving={isRunning}
      error={errorMessage}
      onOpened={() => setFocus('text')}
      onSave={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        label={label}
        hint={hint}
        multiline={isMultiline}
        selectTextOnFocus={!isMultiline}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
