import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { NewPasswordForm } from '../../components/auth/NewPasswordForm';
import { ResetRequestForm } from '../../components/auth/ResetRequestForm';
import type { RootScreenProps } from '../../navigation/types';

export function PasswordResetScreen({
  navigation,
  route,
}: RootScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <AuthLayout
      title={t(isCodeSent ? 'auth.reset.codeTitle' : 'auth.reset.title')}
      subtitle={isCodeSent ? t('auth.reset.codeSubtitle', { email }) : t('auth.reset.subtitle')}
      onBack={navigation.goBack}
    >
      {isCodeSent ? (
        <NewPasswordForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <ResetRequestForm
          initialEmail={email}
          onCodeSent={(recipient) => {
            setEmail(recipient);
            setIsCodeSent(true);
          }}
        />
      )}
    </AuthLayout>
  );
}
