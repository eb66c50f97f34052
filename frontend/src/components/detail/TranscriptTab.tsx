import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { TranscriptNavigation } from '../../hooks/useTranscriptNavigation';
import { selectTranscriptStatus } from '../../store/transcripts/selectors';
import { correctSegment } from '../../store/transcripts/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting, Segment } from '../../types/meeting';
import { insertGaps } from '../../utils/transcriptItems';
import { segmentTextSchema } from '../../utils/validation';
import { StatusView } from '../common/StatusView';
import { UpdateSummaryBanner } from '../summary/UpdateSummaryBanner';
import { LineActionsSheet } from '../transcript/LineActionsSheet';
import { NoBookmarksView } from '../transcript/NoBookmarksView';
import { TranscriptToolbar } from '../transcript/TranscriptToolbar';
import { FocusingList } from './FocusingList';
import { MatchNavigator } from './MatchNavigator';
import { TextEditSheet } from './TextEditSheet';

interface TranscriptTabProps {
  meeting: Meeting;
  transcript: TranscriptNavigation;
  onShowSummary: () => void;
}

export function TranscriptTab({
  meeting,
  transcript,
  onShowSummary,
}: TranscriptTabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    (state) => selectTranscriptStatus(state, meeting.id) === 'failed',
  );
  const [actionsSegmentIndex, setActionsSegmentIndex] = useState<number | null>(null);
  const [editedSegment, setEditedSegment] = useState<Segment | null>(null);
  const [isUpdateOffered, setIsUpdateOffered] = useState(true);
  const { segments, isBookmarksOnly, query } = transcript;
  const items = useMemo(
    () => (isBookmarksOnly ? segments : insertGaps(segments, meeting.gaps)),
    [isBookmarksOnly, meeting.gaps, segments],
  );

  async function saveCorrection(index: number, originalText: string): Promise<void> {
    await dispatch(correctSegment({ meetingId: meeting.id, index, originalText }));
    setIsUpdateOffered(true);
  }

  if (hasFailed) {
    return (
      <StatusView
        icon="alert-circle-outline"
        tone="error"
        title={t('detail.transcript.failedTitle')}
        message={t('detail.transcript.failedMessage')}
      />
    );
  }
  if (items.length === 0 && !isBookmarksOnly) {
    const isComplete = !meeting.hasPendingAudio;
    return (
      <StatusView
        icon={isComplete ? 'chatbubble-ellipses-outline' : 'time-outline'}
        title={t(isComplete ? 'detail.transcript.emptyTitle' : 'detail.transcript.pendingTitle')}
        message={t(
          isComplete ? 'detail.transcript.emptyMessage' : 'detail.transcript.pendingMessage',
        )}
      />
    );
  }

  return (
    <View style={styles.tab}>
      {isUpdateOffered && (
        <UpdateSummaryBanner
          isFullWidth
          meetingId={meeting.id}
          onUpdateStarted={onShowSummary}
          onDismiss={() => setIsUpdateOffered(false)}
        />
      )}
      {query !== '' && (
        <MatchNavigator
          matchCount={transcript.matchCount}
          matchPosition={transcript.matchPosition}
          onMove={transcript.moveToMatch}
        />
      )}
      {(query === '' || isBookmarksOnly) && (
        <TranscriptToolbar
          isBookmarksOnly={isBookmarksOnly}
          onChangeBookmarksOnly={transcript.setIsBookmarksOnly}
        />
      )}
      {items.length === 0 ? (
        <NoBookmarksView />
      ) : (
        <FocusingList
          key={String(isBookmarksOnly)}
          items={items}
          query={query}
          focusedSegmentIndex={transcript.focusedSegmentIndex}
          focusRequestCount={transcript.focusRequestCount}
          onOpenActions={setActionsSegmentIndex}
        />
      )}
      {actionsSegmentIndex !== null && (
        <LineActionsSheet
          meetingId={meeting.id}
          segmentIndex={actionsSegmentIndex}
          onCorrect={setEditedSegment}
          onClose={() => setActionsSegmentIndex(null)}
        />
      )}
      {editedSegment && (
        <TextEditSheet
          isMultiline
          title={t('detail.line.correct')}
          label={t('detail.line.correctLabel')}
          hint={t('detail.line.correctHint')}
          initialText={editedSegment.originalText}
          schema={segmentTextSchema}
          onSave={(text) => saveCorrection(editedSegment.index, text)}
          onClose={() => setEditedSegment(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    tab: {
      flex: 1,
      marginTop: spacing.sm,
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
