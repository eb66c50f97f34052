import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { FormField } from '../../components/common/FormField';
import { InlineMessage } from '../../components/common/InlineMessage';
import { SheetPanel } from '../../components/common/SheetPanel';
import { LanguageField } from '../../components/meetings/LanguageField';
import { MicrophoneDeniedNotice } from '../../components/meetings/MicrophoneDeniedNotice';
import { CHUNKS_PER_SECOND, MAX_PENDING_CHUNKS } from '../../config/live';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useCommand } from '../../hooks/useCommand';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../store/app/selectors';
import { startMeeting } from '../../store/live/thunks';
import { selectCanStartMeeting } from '../../store/plan/selectors';
import { selectProfile } from '../../store/profile/selectors';
import type { Lang } from '../../types/language';
import { formatDateTime } from '../../utils/format';
import { titleSchema } from '../../utils/validation';

const BUFFER_MINUTES = MAX_PENDING_CHUNKS / CHUNKS_PER_SECOND / 60;

/** A blank title becomes the date and time of the start. */
function createFormSchema(lang: Lang) {
  const fillBlankTitle = (title: string): string =>
    title.trim() || formatDateTime(Date.now(), lang);
  return z.object({ title: z.string().overwrite(fillBlankTitle).pipe(titleSchema) });
}

export function NewMeetingScreen({ navigation, route }: RootScreenProps<'NewMeeting'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { device } = useServices();
  const profile = useAppSelector(selectProfile);
  const isOnline = useAppSelector(selectIsOnline);
  const lang = useInterfaceLang();
  const nowMs = useNow();
  const { run, isRunning, errorMessage } = useCommand();
  const [sourceLang, setSourceLang] = useState(profile?.defaultSource ?? 'en');
  const [targetLang, setTargetLang] = useState(profile?.defaultTarget ?? 'vi');
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasSameLanguages = sourceLang === targetLang;

  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(createFormSchema(lang)),
    defaultValues: { title: '' },
  });

  const submitForm = handleSubmit(({ title }) =>
    run(async () => {
      Keyboard.dismiss();
      // The plan can expire while the sheet is open.
      if (!selectCanStartMeeting(store.getState(), Date.now())) {
        navigation.replace('Paywall', { returnsToNewMeeting: true });
        return;
      }
      const result = await dispatch(startMeeting({ title, sourceLang, targetLang }));
      setIsMicrophoneDenied(result === 'microphoneDenied');
      if (result === 'started') {
        device.playHaptic('impact');
        navigation.replace('Live');
      }
    }),
  );

  const requestClose = (): void => {
    if (isRunning) return;
    if (getValues('title').trim() === '') navigation.goBack();
    else setIsConfirmingDiscard(true);
  };
  useBackButton(requestClose, useIsFocused());

  return (
    <>
      <SheetPanel
        title={t('meetings.new.title')}
        onClose={requestClose}
        footer={
          <>
            {isMicrophoneDenied && <MicrophoneDeniedNotice />}
            {errorMessage && <InlineMessage message={errorMessage} />}
            <Button
              label={t('meetings.start')}
              icon="mic"
              isDisabled={hasSameLanguages}
              isLoading={isRunning}
              onPress={submitForm}
            />
          </>
        }
      >
        {route.params?.isPlanNew && (
          <Banner tone="info" icon="ribbon-outline" message={t('paywall.reason.active')} />
        )}
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t('meetings.new.offline', { minutes: BUFFER_MINUTES })}
          />
        )}
        <FormField
          control={control}
          name="title"
          label={t('meetings.new.titleField')}
          placeholder={formatDateTime(nowMs, lang)}
          autoComplete="off"
          enterKeyHint="done"
        />
        <LanguageField label={t('common.from')} value={sourceLang} onChange={setSourceLang} />
        <LanguageField
          label={t('common.to')}
          value={targetLang}
          error={hasSameLanguages ? t('meetings.new.sameLanguages') : null}
          onChange={setTargetLang}
        />
        {!isMicrophoneDenied && (
          <>
            <InlineMessage
              tone="hint"
              icon="shield-checkmark-outline"
              message={t('meetings.new.privacy')}
            />
            <InlineMessage tone="hint" icon="call-outline" message={t('meetings.new.remoteCall')} />
          </>
        )}
      </SheetPanel>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={() => {
          setIsConfirmingDiscard(false);
          navigation.goBack();
        }}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
