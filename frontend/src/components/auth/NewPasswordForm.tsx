import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { requestResetCode, resetPassword } from '../../store/auth/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { passwordResetSchema } from '../../utils/validation';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { InlineMessage } from '../common/InlineMessage';
import { PasswordField } from './PasswordField';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
}

/** A successful reset signs the user in. */
export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reset = useCommand();
  const resend = useCommand();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => reset.run(() => dispatch(resetPassword(values))));
  const resendCode = (): Promise<void> =>
    resend.run(async () => {
      await dispatch(requestResetCode(email));
      showToast(t('auth.reset.codeResent'));
    });
  const isCodeError = reset.errorCode === 'invalid_reset_code';

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={isCodeError ? reset.errorMessage : null}
        onChangeText={reset.clearError}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.reset.newPassword')}
        onSubmitEditing={() => void submitForm()}
      />
      {reset.errorMessage && !isCodeError && <InlineMessage message={reset.errorMessage} />}
      <Button label={t('auth.reset.submit')} isLoading={reset.isRunning} onPress={submitForm} />
      {resend.errorMessage && <InlineMessage message={resend.errorMessage} />}
      <View style={styles.alternatives}>
        <Button
          variant="text"
          size="small"
          label={t('auth.reset.resendCode')}
          isLoading={resend.isRunning}
          onPress={resendCode}
        />
        <Button
          variant="text"
          size="small"
          label={t('auth.reset.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    alternatives: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      marginHorizontal: -spacing.md,
      marginBottom: -spacing.md,
    },
  });
