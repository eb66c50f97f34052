import { memo, type ReactNode } from 'react';

import type { Meeting } from '../../types/meeting';
import { MeetingOverview } from './MeetingOverview';
import { SwipeableCard } from './SwipeableCard';

export interface MeetingCardProps {
  meeting: Meeting;
  onOpen: (meeting: Meeting) => void;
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
        onOpen={() => onOpen(meeting)}
        onDelete={requestDeletion}
      />
    </SwipeableCard>
  );
});
