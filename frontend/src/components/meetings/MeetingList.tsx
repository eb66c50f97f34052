import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { useNow } from '../../hooks/useNow';
import type { MeetingDetailParams } from '../../navigation/types';
import { selectMeetings, selectUnfinishedMeeting } from '../../store/meetings/selectors';
import type { Meeting } from '../../types/meeting';
import { formatDayHeading } from '../../utils/format';
import { groupMeetingsByDay, type MeetingListItem } from '../../utils/meetingListItems';
import { DeleteMeetingDialog } from './DeleteMeetingDialog';
import { ListHeading } from './ListHeading';
import { MeetingCard } from './MeetingCard';
import { START_BUTTON_CLEARANCE } from './StartButton';
import { UnfinishedMeetingCard } from './UnfinishedMeetingCard';

export function MeetingList({
  onOpen,
}: {
  onOpen: (params: MeetingDetailParams) => void;
}): ReactNode {
  const meetings = useAppSelector(selectMeetings);
  const unfinishedMeeting = useAppSelector(selectUnfinishedMeeting);
  const [meetingToDelete, setMeetingToDelete] = useState<Meeting | null>(null);
  const listRef = useRef<FlashListRef<MeetingListItem>>(null);
  useScrollToTop(listRef);

  const items = useMemo(
    () => groupMeetingsByDay(meetings.filter(({ id }) => id !== unfinishedMeeting?.id)),
    [meetings, unfinishedMeeting?.id],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <DayHeading dayMs={item.dayMs} />
          ) : (
            <MeetingCard meeting={item.meeting} onOpen={onOpen} onDelete={setMeetingToDelete} />
          )
        }
        ListHeaderComponent={
          unfinishedMeeting && (
            <UnfinishedMeetingCard
              meeting={unfinishedMeeting}
              onOpen={onOpen}
              onDelete={setMeetingToDelete}
            />
          )
        }
        // With the default, a new meeting is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <DeleteMeetingDialog meeting={meetingToDelete} onClose={() => setMeetingToDelete(null)} />
    </>
  );
}

function DayHeading({ dayMs }: { dayMs: number }): ReactNode {
  return <ListHeading>{formatDayHeading(dayMs, useInterfaceLang(), useNow())}</ListHeading>;
}

const styles = StyleSheet.create({ content: { paddingBottom: START_BUTTON_CLEARANCE } });
