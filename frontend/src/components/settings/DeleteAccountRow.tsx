import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlanState } from '../../hooks/usePlanState';
import { deleteAccount } from '../../store/auth/deletion';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { InlineMessage } from '../common/InlineMessage';
import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing, device } = useServices();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const hasPlan = usePlanState() === 'active';
  const { run, isRunning, errorCode, errorMessage, clearError } = useCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  // After a timeout, the server may have deleted the account.
  const failureMessage =
    errorCode === 'timeout'
      ? t('settings.deletion.unconfirmed')
      : errorMessage && `${errorMessage}\n${t('settings.deletion.failed')}`;

  const confirmDeletion = (): Promise<void> =>
    run(async () => {
      await dispatch(deleteAccount());
      device.playHaptic('warning');
      showToast(t('settings.deletion.done'));
    });

  return (
    <>
      <SettingsRow
        isDestructive
        icon="trash-outline"
        label={t('settings.deletion.label')}
        onPress={() => {
          clearError();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t(isRunning ? 'settings.deletion.inProgress' : 'settings.deletion.confirm')}
        isDestructive
        isBusy={isRunning}
        error={failureMessage}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      >
        <InlineMessage
          tone="hint"
          icon="card-outline"
          message={t('settings.deletion.subscriptionNote')}
        />
        {hasPlan && (
          <Button
            variant="tonal"
            size="small"
            trailingIcon="open-outline"
            label={t('settings.deletion.manageSubscription')}
            onPress={() => openUrl(billing.managementUrl)}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
