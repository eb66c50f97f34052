import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import type { MeetingDetailParams } from '../../navigation/types';
import { findMatchRanges } from '../../services/search/matching';
import type { MeetingSearchResult, SearchMatch } from '../../services/search/MeetingSearch';
import { selectMeetingById } from '../../store/meetings/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { formatDateTime } from '../../utils/format';
import { trimBeforeMatch } from '../../utils/snippet';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HighlightedText } from '../common/HighlightedText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export interface SearchResultCardProps {
  result: MeetingSearchResult;
  query: string;
  onOpen: (params: MeetingDetailParams) => void;
}

export const SearchResultCard = memo(function SearchResultCard({
  result: { meetingId, matchCount, matches },
  query,
  onOpen,
}: SearchResultCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const lang = useInterfaceLang();
  const meeting = useAppSelector((state) => selectMeetingById(state, meetingId));
  if (!meeting) return null;

  const openMatch = (match: SearchMatch | undefined): void => {
    if (!match) onOpen({ meetingId });
    else if (match.field === 'summary') onOpen({ meetingId, initialTab: 'summary', query });
    else {
      const segmentIndex = match.segmentIndex ?? undefined;
      onOpen({ meetingId, initialTab: 'transcript', segmentIndex, query });
    }
  };
  const date = formatDateTime(meeting.createdAt, lang);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openMatch(matches.find(({ field }) => field !== 'title'))}
        style={styles.heading}
      >
        <HighlightedText
          variant="heading"
          numberOfLines={2}
          text={meeting.title}
          ranges={findMatchRanges(meeting.title, query)}
        />
        <AppText variant="label" color="textMuted">
          {`${date} · ${t('meetings.search.matchCount', { count: matchCount })}`}
        </AppText>
      </Touchable>
      {matches.map((match, index) => {
        if (match.field === 'title') return null;
        const snippet = trimBeforeMatch(
          match.text,
          findMatchRanges(match.text, query)[0]?.start ?? 0,
        );
        return (
          <Touchable key={index} onPress={() => openMatch(match)} style={styles.match}>
            <View style={styles.matchText}>
              <AppText variant="caption" color="textMuted">
                {t(`meetings.search.fields.${match.field}`)}
              </AppText>
              <HighlightedText
                variant="label"
                color="textSecondary"
                numberOfLines={3}
                text={snippet}
                ranges={findMatchRanges(snippet, query)}
              />
            </View>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </Touchable>
        );
      })}
    </Card>
  );
});

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      padding: 0,
      overflow: 'hidden',
    },
    heading: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    match: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    matchText: { flex: 1 },
  });
