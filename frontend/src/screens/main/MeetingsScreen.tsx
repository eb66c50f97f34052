import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { EmptyMeetings } from '../../components/meetings/EmptyMeetings';
import { MeetingBrowser } from '../../components/meetings/MeetingBrowser';
import { MeetingListSkeleton } from '../../components/meetings/MeetingListSkeleton';
import { useToast } from '../../contexts/ToastContext';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import type { MeetingDetailParams, TabScreenProps } from '../../navigation/types';
import {
  selectAreMeetingsLoaded,
  selectMeetings,
  selectUnfinishedMeeting,
} from '../../store/meetings/selectors';
import { selectCanStartMeeting } from '../../store/plan/selectors';

export function MeetingsScreen({ navigation }: TabScreenProps<'Meetings'>): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const areMeetingsLoaded = useAppSelector(selectAreMeetingsLoaded);
  const hasMeetings = useAppSelector((state) => selectMeetings(state).length > 0);

  const openMeeting = useCallback(
    (params: MeetingDetailParams) => {
      const isUnfinished = params.meetingId === selectUnfinishedMeeting(store.getState())?.id;
      if (isUnfinished) navigation.navigate('Live');
      else navigation.navigate('MeetingDetail', params);
    },
    [navigation, store],
  );

  const handleStart = (): void => {
    const state = store.getState();
    if (selectUnfinishedMeeting(state)) {
      showToast(t('meetings.unfinished.endFirst'));
      navigation.navigate('Live');
    } else if (selectCanStartMeeting(state, Date.now())) {
      navigation.navigate('NewMeeting');
    } else {
      navigation.navigate('Paywall', { returnsToNewMeeting: true });
    }
  };

  return (
    <Screen>
      <ScreenTitle>{t('meetings.title')}</ScreenTitle>
      {!areMeetingsLoaded && <MeetingListSkeleton />}
      {areMeetingsLoaded && !hasMeetings && <EmptyMeetings onStart={handleStart} />}
      {areMeetingsLoaded && hasMeetings && (
        <MeetingBrowser onOpen={openMeeting} onStart={handleStart} />
      )}
    </Screen>
  );
}
