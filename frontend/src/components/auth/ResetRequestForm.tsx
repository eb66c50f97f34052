import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { requestResetCode } from '../../store/auth/thunks';
import { resetRequestSchema } from '../../utils/validation';
import { Button } from '../common/Button';
import { InlineMessage } from '../common/InlineMessage';
import { EmailField } from './EmailField';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onCodeSent }: ResetRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage, clearError } = useCommand();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    run(async () => {
      await dispatch(requestResetCode(email));
      onCodeSent(email);
    }),
  );

  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onChangeText={clearError}
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage && <InlineMessage message={errorMessage} />}
      <Button label={t('auth.reset.sendCode')} isLoading={isRunning} onPress={submitForm} />
    </>
  );
}
