import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '../common/FormField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      maxFontSizeMultiplier={1.6}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves and fills a password only beside a field of this type.
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
