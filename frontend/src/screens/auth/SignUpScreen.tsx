import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { PlatformSignInSection } from '../../components/auth/PlatformSignInSection';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { InlineMessage } from '../../components/common/InlineMessage';
import { LegalLinks } from '../../components/common/LegalLinks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/types';
import { signUp } from '../../store/auth/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { signUpSchema } from '../../utils/validation';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { run, isRunning, errorCode, errorMessage, clearError } = useCommand();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => run(() => dispatch(signUp(credentials))));
  const isEmailError = errorCode === 'email_taken';

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      onBack={navigation.goBack}
    >
      <EmailField
        control={control}
        name="email"
        error={isEmailError ? errorMessage : null}
        onChangeText={clearError}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.password')}
        onChangeText={clearError}
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage && !isEmailError && <InlineMessage message={errorMessage} />}
      <Button label={t('auth.signUp.submit')} isLoading={isRunning} onPress={submitForm} />
      <PlatformSignInSection />
      <View style={styles.agreement}>
        <AppText variant="caption" weight="regular" color="textMuted" align="center">
          {t('auth.signUp.agreement')}
        </AppText>
        <LegalLinks />
      </View>
    </AuthLayout>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ agreement: { marginTop: spacing.xs, marginBottom: -spacing.lg } });
