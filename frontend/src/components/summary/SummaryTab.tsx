import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import type { SummaryLangChoice } from '../../hooks/useSummaryLang';
import { selectSummaryView } from '../../store/summaries/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { LANGUAGE_NAMES } from '../../types/language';
import type { Meeting } from '../../types/meeting';
import { Chip } from '../common/Chip';
import { SummaryContent } from './SummaryContent';
import { SummaryStatus } from './SummaryStatus';

interface SummaryTabProps {
  meeting: Meeting;
  langChoice: SummaryLangChoice;
  query: string;
  onShowSegment: (segmentIndex: number) => void;
}

export function SummaryTab({
  meeting,
  langChoice: { langs, lang, selectLang },
  query,
  onShowSegment,
}: SummaryTabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const view = useAppSelector((state) => selectSummaryView(state, meeting.id, lang));
  const [wasPending, setWasPending] = useState(false);
  if (view.kind !== 'ready' && !wasPending) setWasPending(true);
  useAnnouncement(wasPending && view.kind === 'ready' ? t('detail.summary.ready') : null);

  return (
    <>
      {langs.length > 0 && (
        <ScrollView
          horizontal
          aria-label={t('detail.summary.language')}
          alwaysBounceHorizontal={false}
          keyboardShouldPersistTaps="handled"
          scrollsToTop={false}
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {langs.map((option) => (
            <Chip
              key={option}
              label={LANGUAGE_NAMES[option]}
              lang={option}
              isSelected={option === lang}
              onPress={() => selectLang(option)}
            />
          ))}
        </ScrollView>
      )}
      {view.kind === 'ready' ? (
        <SummaryContent
          meeting={meeting}
          summary={view.summary}
          query={query}
          onShowSegment={onShowSegment}
        />
      ) : (
        <SummaryStatus meetingId={meeting.id} lang={lang} view={view} />
      )}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    chipBar: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  });
