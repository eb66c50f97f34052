import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveSegments } from '../../hooks/useLiveSegments';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { filterBookmarked, insertGaps } from '../../utils/transcriptItems';
import { LineActionsSheet } from '../transcript/LineActionsSheet';
import { NoBookmarksView } from '../transcript/NoBookmarksView';
import { TranscriptToolbar } from '../transcript/TranscriptToolbar';
import { FollowingList } from './FollowingList';
import { NoSpeechView } from './NoSpeechView';

export function LiveTranscript({ meeting }: { meeting: Meeting }): ReactNode {
  const styles = useStyles(createStyles);
  const segments = useLiveSegments(meeting.id);
  const [isBookmarksOnly, setIsBookmarksOnly] = useState(false);
  const [actionsSegmentIndex, setActionsSegmentIndex] = useState<number | null>(null);
  const items = useMemo(
    () => (isBookmarksOnly ? filterBookmarked(segments) : insertGaps(segments, meeting.gaps)),
    [isBookmarksOnly, meeting.gaps, segments],
  );

  function renderBody(): ReactNode {
    if (items.length === 0) {
      return isBookmarksOnly ? <NoBookmarksView /> : <NoSpeechView pair={meeting} />;
    }
    // The key reopens the list at its latest line when the filter changes.
    return (
      <FollowingList
        key={String(isBookmarksOnly)}
        items={items}
        onOpenActions={setActionsSegmentIndex}
      />
    );
  }

  return (
    <View style={styles.transcript}>
      <TranscriptToolbar
        isBookmarksOnly={isBookmarksOnly}
        onChangeBookmarksOnly={setIsBookmarksOnly}
      />
      {renderBody()}
      {actionsSegmentIndex !== null && (
        <LineActionsSheet
          meetingId={meeting.id}
          segmentIndex={actionsSegmentIndex}
          onClose={() => setActionsSegmentIndex(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ transcript: { flex: 1, backgroundColor: colors.card } });
