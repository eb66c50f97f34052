import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { ignoreReportedError } from '../../store/ignoreReportedError';
import { selectSummaryRecord } from '../../store/summaries/selectors';
import { toggleActionItem } from '../../store/summaries/thunks';
import { selectSegments } from '../../store/transcripts/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import type { Summary } from '../../types/summary';
import { hasSpeech } from '../../utils/text';
import { Banner } from '../common/Banner';
import { ActionItemsCard } from './ActionItemsCard';
import { TopicCard } from './TopicCard';
import { UpdateSummaryBanner } from './UpdateSummaryBanner';

interface SummaryContentProps {
  meeting: Meeting;
  summary: Summary;
  query: string;
  onShowSegment: (segmentIndex: number) => void;
}

export function SummaryContent({
  meeting,
  summary: { lang, topics, actionItems = [] },
  query,
  onShowSegment,
}: SummaryContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const segments = useAppSelector((state) => selectSegments(state, meeting.id));
  const record = useAppSelector((state) => selectSummaryRecord(state, meeting.id));
  const isIncomplete = meeting.gaps.length > 0 || !segments.every(hasSpeech);

  function toggleItem(actionId: string): void {
    device.playHaptic('selection');
    dispatch(toggleActionItem({ meetingId: meeting.id, actionId })).catch(ignoreReportedError);
  }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <UpdateSummaryBanner meetingId={meeting.id} />
      {isIncomplete && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t('detail.summary.incomplete')}
        />
      )}
      {topics.map((topic, position) => (
        <TopicCard
          key={position}
          topic={topic}
          lang={lang}
          query={query}
          firstSegment={segments.find(({ index }) => index === topic.segmentIndex)}
          onShowSegment={onShowSegment}
        />
      ))}
      {actionItems.length > 0 && (
        <ActionItemsCard
          actionItems={actionItems}
          completedIds={record?.completedActionIds ?? []}
          lang={lang}
          query={query}
          onToggle={toggleItem}
        />
      )}
    </ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  });
