import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../config/limits';
import { FormField, type FormFieldProps } from '../common/FormField';
import { IconButton } from '../common/IconButton';

interface PasswordFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormField
      icon="lock-closed-outline"
      hint={isNew ? t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          variant="plain"
          color="textMuted"
          accessibilityLabel={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
