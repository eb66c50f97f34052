import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findMatchRanges } from '../../services/search/matching';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Lang } from '../../types/language';
import type { Segment } from '../../types/meeting';
import type { Topic } from '../../types/summary';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { HighlightedText } from '../common/HighlightedText';

interface TopicCardProps {
  topic: Topic;
  lang: Lang;
  query: string;
  /** The line where the topic starts, if the summary names one. */
  firstSegment: Segment | undefined;
  onShowSegment: (segmentIndex: number) => void;
}

export function TopicCard({
  topic,
  lang,
  query,
  firstSegment,
  onShowSegment,
}: TopicCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const time = formatClock((firstSegment?.startMs ?? 0) / 1000);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <HighlightedText
          role="heading"
          variant="heading"
          text={topic.title}
          ranges={findMatchRanges(topic.title, query)}
          lang={lang}
          style={styles.title}
        />
        {firstSegment && (
          <Chip
            label={time}
            lang="en"
            icon="return-down-forward"
            accessibilityLabel={t('detail.summary.goToLine', { time })}
            onPress={() => onShowSegment(firstSegment.index)}
          />
        )}
      </View>
      {topic.points.map((point, position) => (
        <View key={position} style={styles.point}>
          <AppText aria-hidden color="accent" weight="bold" lang="en">
            •
          </AppText>
          <HighlightedText
            text={point}
            ranges={findMatchRanges(point, query)}
            lang={lang}
            color="textSecondary"
            style={styles.pointText}
          />
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The header's top margin is padding of its children, which gives the link a full touch target.
    card: { gap: 6, paddingTop: spacing.xs },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      marginBottom: -spacing.sm,
    },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: 11 },
    point: { flexDirection: 'row', gap: 10 },
    pointText: { flex: 1 },
  });
