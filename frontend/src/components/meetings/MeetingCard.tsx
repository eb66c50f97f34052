import { memo, type ReactNode } from 'react';

import type { MeetingDetailParams } from '../../navigation/types';
import type { Meeting } from '../../types/meeting';
import { MeetingOverview } from './MeetingOverview';
import { SwipeableCard } from './SwipeableCard';

interface MeetingCardProps {
  meeting: Meeting;
  onOpen: (params: MeetingDetailParams) => void;
  onDelete: (meeting: Meeting) => void;
}

export const MeetingCard = memo(function MeetingCard({
  meeting,
  onOpen,
  onDelete,
}: MeetingCardProps): ReactNode {
  const requestDeletion = (): void => onDelete(meeting);
  return (
    <SwipeableCard meeting={meeting} onDelete={requestDeletion}>
      <MeetingOverview
        meeting={meeting}
        onOpen={() => onOpen({ meetingId: meeting.id })}
        onDelete={requestDeletion}
      />
    </SwipeableCard>
  );
});
