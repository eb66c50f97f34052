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
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { InlineMessage } from '../../components/common/InlineMessage';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/types';
import { selectIsSessionExpired } from '../../store/auth/selectors';
import { signIn } from '../../store/auth/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { signInSchema } from '../../utils/validation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { run, isRunning, errorCode, errorMessage, clearError } = useCommand();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => run(() => dispatch(signIn(credentials))));
  const isPasswordError = errorCode === 'wrong_password';

  return (
    <AuthLayout title="Tolka" subtitle={t('auth.tagline')}>
      {isSessionExpired && (
        <Banner tone="info" icon="time-outline" message={t('auth.signIn.sessionExpired')} />
      )}
      <EmailField
        control={control}
        name="email"
        onChangeText={clearError}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        error={isPasswordError ? errorMessage : null}
        onChangeText={clearError}
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage && !isPasswordError && <InlineMessage message={errorMessage} />}
      <Button
        variant="text"
        size="small"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        style={styles.forgotPassword}
      />
      <Button label={t('auth.signIn.submit')} isLoading={isRunning} onPress={submitForm} />
      <PlatformSignInSection />
      <View style={styles.signUp}>
        <AppText variant="label" color="textMuted" align="center">
          {t('auth.signIn.newHere')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('auth.signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
          style={styles.signUpButton}
        />
      </View>
    </AuthLayout>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    forgotPassword: {
      alignSelf: 'flex-end',
      marginVertical: -spacing.md,
      marginRight: -spacing.md,
    },
    signUp: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: -spacing.md,
    },
    signUpButton: { maxWidth: '100%', paddingHorizontal: 6 },
  });
