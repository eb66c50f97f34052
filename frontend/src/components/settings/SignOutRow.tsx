import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { signOut } from '../../store/auth/thunks';
import { selectUnfinishedMeeting } from '../../store/meetings/selectors';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { InlineMessage } from '../common/InlineMessage';
import { SettingsRow } from './SettingsRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRecording = useAppSelector((state) => selectUnfinishedMeeting(state)?.status === 'live');
  const { run, isRunning, errorMessage, clearError } = useCommand();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label={t('settings.signOut.label')}
        onPress={() => {
          clearError();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.label')}
        isBusy={isRunning}
        error={errorMessage}
        onConfirm={() => run(() => dispatch(signOut()))}
        onCancel={() => setIsConfirming(false)}
      >
        {isRecording && (
          <InlineMessage
            tone="hint"
            icon="pause-circle-outline"
            message={t('settings.signOut.recordingNote')}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
