import { useEffect, type ReactNode } from 'react';

import { Screen } from '../../components/common/Screen';
import { DetailView } from '../../components/detail/DetailView';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/types';
import { selectMeetingById } from '../../store/meetings/selectors';

export function MeetingDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'MeetingDetail'>): ReactNode {
  const meeting = useAppSelector((state) => selectMeetingById(state, params.meetingId));
  const isDeleted = !meeting;

  useEffect(() => {
    if (isDeleted && navigation.canGoBack()) navigation.goBack();
  }, [isDeleted, navigation]);

  if (!meeting) return <Screen>{null}</Screen>;
  return (
    <DetailView key={meeting.id} meeting={meeting} params={params} onBack={navigation.goBack} />
  );
}
