import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '../../components/common/Screen';
import { LiveView } from '../../components/live/LiveView';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/types';
import { selectMeetingById, selectUnfinishedMeeting } from '../../store/meetings/selectors';

/** Leaving this screen does not affect the meeting, which runs in the store. */
export function LiveScreen({ navigation }: RootScreenProps<'Live'>): ReactNode {
  const meeting = useAppSelector(selectUnfinishedMeeting);
  const [meetingId] = useState(meeting?.id);
  const hasEnded = useAppSelector(
    (state) => meetingId !== undefined && Boolean(selectMeetingById(state, meetingId)?.endedAt),
  );

  useEffect(() => {
    if (meetingId && hasEnded) {
      navigation.replace('MeetingDetail', { meetingId, initialTab: 'summary' });
    }
  }, [hasEnded, meetingId, navigation]);

  if (!meeting) return <Screen>{null}</Screen>;
  return <LiveView meeting={meeting} onLeave={navigation.goBack} />;
}
