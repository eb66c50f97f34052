import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { SearchField } from '../../components/common/SearchField';
import { EmptyMeetings } from '../../components/meetings/EmptyMeetings';
import { MeetingList } from '../../components/meetings/MeetingList';
import { MeetingListSkeleton } from '../../components/meetings/MeetingListSkeleton';
import { MeetingSearchResults } from '../../components/meetings/MeetingSearchResults';
import { StartButton } from '../../components/meetings/StartButton';
import { useToast } from '../../contexts/ToastContext';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/tabTypes';
import type { RootStackParamList } from '../../navigation/types';
import {
  selectAreMeetingsLoaded,
  selectMeetings,
  selectUnfinishedMeeting,
} from '../../store/meetings/selectors';
import { selectCanStartMeeting } from '../../store/plan/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';

export function MeetingsScreen({ navigation }: TabScreenProps<'Meetings'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const store = useAppStore();
  const showToast = useToast();
  const areMeetingsLoaded = useAppSelector(selectAreMeetingsLoaded);
  const hasMeetings = useAppSelector((state) => selectMeetings(state).length > 0);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const openDetail = useCallback(
    (params: RootStackParamList['MeetingDetail']) => {
      Keyboard.dismiss();
      if (params.meetingId === selectUnfinishedMeeting(store.getState())?.id) {
        navigation.navigate('Live');
      } else {
        navigation.navigate('MeetingDetail', params);
      }
    },
    [navigation, store],
  );
  const openMeeting = useCallback(({ id }: Meeting) => openDetail({ meetingId: id }), [openDetail]);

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

  const renderContent = (): ReactNode => {
    if (!areMeetingsLoaded) return <MeetingListSkeleton />;
    if (!hasMeetings) return <EmptyMeetings onStart={handleStart} />;
    return (
      <>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('meetings.search.placeholder')}
          style={styles.search}
        />
        {query === '' ? (
          <>
            <MeetingList
              onOpenMeeting={openMeeting}
              onOpenLive={() => navigation.navigate('Live')}
              onMeetingEnded={({ id }) => openDetail({ meetingId: id, initialTab: 'summary' })}
            />
            <StartButton onPress={handleStart} />
          </>
        ) : (
          <MeetingSearchResults query={query} onOpen={openDetail} />
        )}
      </>
    );
  };

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" enabled={query !== ''} style={styles.content}>
        <ScreenTitle>{t('meetings.title')}</ScreenTitle>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flex: 1 },
    search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  });
