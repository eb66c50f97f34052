import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenTranscript } from '../../hooks/useOpenTranscript';
import { useSummaryLang } from '../../hooks/useSummaryLang';
import { useTranscriptNavigation } from '../../hooks/useTranscriptNavigation';
import type { MeetingDetailParams } from '../../navigation/types';
import { selectTranscriptStatus } from '../../store/transcripts/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { StatusView } from '../common/StatusView';
import { SummaryTab } from '../summary/SummaryTab';
import { DetailHeader } from './DetailHeader';
import { ExportBar } from './ExportBar';
import { MeetingMenu } from './MeetingMenu';
import { SearchHeader } from './SearchHeader';
import { TabPanel } from './TabPanel';
import { TranscriptTab } from './TranscriptTab';

type Tab = NonNullable<MeetingDetailParams['initialTab']>;

interface DetailViewProps {
  meeting: Meeting;
  params: MeetingDetailParams;
  onBack: () => void;
}

export function DetailView({ meeting, params, onBack }: DetailViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [tab, setTab] = useState<Tab>(
    params.initialTab ?? (params.segmentIndex === undefined ? 'summary' : 'transcript'),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLoading = useAppSelector(
    (state) => selectTranscriptStatus(state, meeting.id) === 'loading',
  );
  const transcript = useTranscriptNavigation(meeting.id, params);
  const langChoice = useSummaryLang(meeting, params.query);
  const { searchText, setSearchText } = transcript;
  useOpenTranscript(meeting.id);

  function openSearch(): void {
    setSearchText('');
    setTab('transcript');
  }

  function showSegment(segmentIndex: number): void {
    transcript.showSegment(segmentIndex);
    setTab('transcript');
  }

  return (
    <Screen>
      {searchText === null ? (
        <DetailHeader
          meeting={meeting}
          onBack={onBack}
          onOpenSearch={openSearch}
          onOpenMenu={() => setIsMenuOpen(true)}
        />
      ) : (
        <SearchHeader
          searchText={searchText}
          onChangeSearchText={setSearchText}
          onClose={() => setSearchText(null)}
        />
      )}
      <SegmentedControl
        optionRole="tab"
        accessibilityLabel={t('detail.tabs')}
        options={[
          { value: 'transcript', label: t('detail.transcriptTab') },
          { value: 'summary', label: t('detail.summaryTab') },
        ]}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <View style={styles.panels}>
        {isLoading ? (
          <StatusView title={t('detail.transcript.loading')} />
        ) : (
          <>
            <TabPanel isActive={tab === 'transcript'}>
              <TranscriptTab
                meeting={meeting}
                transcript={transcript}
                onShowSummary={() => setTab('summary')}
              />
            </TabPanel>
            <TabPanel isActive={tab === 'summary'}>
              <SummaryTab
                meeting={meeting}
                langChoice={langChoice}
                query={transcript.query}
                onShowSegment={showSegment}
              />
            </TabPanel>
          </>
        )}
      </View>
      <ExportBar meetingId={meeting.id} summaryLang={langChoice.lang} />
      <MeetingMenu
        meeting={meeting}
        summaryLang={langChoice.lang}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tabs: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
    panels: { flex: 1 },
  });
