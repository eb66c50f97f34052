import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { saveGlossaryEntry } from '../../store/profile/thunks';
import { LANGS, LANGUAGE_NAMES } from '../../types/language';
import type { GlossaryEntry } from '../../types/profile';
import { glossaryEntrySchema } from '../../utils/validation';
import { AppText } from '../common/AppText';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';

interface GlossaryEntrySheetProps {
  /** Null adds a new entry. */
  entry: GlossaryEntry | null;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function GlossaryEntrySheet({ entry, onClose }: GlossaryEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorCode, errorMessage, clearError } = useCommand();
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(glossaryEntrySchema),
    defaultValues: {
      term: entry?.term ?? '',
      translations: { zh: '', en: '', vi: '', ...entry?.translations },
    },
  });
  const submitForm = handleSubmit((values) =>
    run(async () => {
      await dispatch(saveGlossaryEntry({ ...values, id: entry?.id }));
      onClose();
    }),
  );
  const isTermError = errorCode === 'glossary_duplicate';
  const sharedFieldProps = {
    control,
    spellCheck: false,
    autoCapitalize: 'none',
    autoComplete: 'off',
    enterKeyHint: 'done',
  } as const;

  return (
    <FormSheet
      title={t(entry ? 'settings.glossary.editTitle' : 'settings.glossary.newTitle')}
      isDirty={isDirty}
      isSaving={isRunning}
      error={isTermError ? null : errorMessage}
      onOpened={() => {
        if (!entry && !isDirty) setFocus('term');
      }}
      onSave={submitForm}
      onClose={onClose}
    >
      <FormField
        {...sharedFieldProps}
        name="term"
        label={t('settings.glossary.term')}
        error={isTermError ? errorMessage : null}
        onChangeText={clearError}
      />
      <AppText role="heading" weight="semibold">
        {t('settings.glossary.translations')}
      </AppText>
      {LANGS.map((lang) => (
        <FormField
          {...sharedFieldProps}
          key={lang}
          name={`translations.${lang}`}
          label={LANGUAGE_NAMES[lang]}
        />
      ))}
    </FormSheet>
  );
}
