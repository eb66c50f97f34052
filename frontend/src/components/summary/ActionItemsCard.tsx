import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findMatchRanges } from '../../services/search/matching';
import type { Theme } from '../../styles/theme';
import { TEXT_VARIANTS } from '../../styles/typography';
import { useStyles } from '../../styles/useTheme';
import type { Lang } from '../../types/language';
import type { ActionItem } from '../../types/summary';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HighlightedText } from '../common/HighlightedText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ActionItemsCardProps {
  actionItems: ActionItem[];
  completedIds: string[];
  lang: Lang;
  query: string;
  onToggle: (actionId: string) => void;
}

export function ActionItemsCard({
  actionItems,
  completedIds,
  lang,
  query,
  onToggle,
}: ActionItemsCardProps): ReactNode {
  // The card is part of the summary, so its own words are in the summary's language too.
  const t = useTranslation().i18n.getFixedT(lang);
  const styles = useStyles(createStyles);
  const firstLineHeight = TEXT_VARIANTS.body.lineHeight * useWindowDimensions().fontScale;

  function renderFact(icon: IconName, text: string): ReactNode {
    return (
      <View style={styles.fact}>
        <Icon name={icon} size={14} color="textMuted" />
        <HighlightedText
          variant="label"
          color="textMuted"
          text={text}
          ranges={findMatchRanges(text, query)}
          lang={lang}
          style={styles.factText}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading" lang={lang} style={styles.title}>
        {t('detail.summary.actionItems')}
      </AppText>
      {actionItems.map(({ id, text, owner, dueDate }) => {
        const isCompleted = completedIds.includes(id);
        const labelParts = [
          text,
          owner && t('detail.summary.owner', { owner }),
          dueDate && t('detail.summary.dueDate', { dueDate }),
        ];
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isCompleted}
            aria-label={labelParts.filter(Boolean).join(', ')}
            lang={lang}
            onPress={() => onToggle(id)}
            style={styles.item}
          >
            <View style={[styles.checkbox, { height: firstLineHeight }]}>
              <Icon name={isCompleted ? 'checkbox' : 'square-outline'} size={24} color="primary" />
            </View>
            <View style={styles.texts}>
              <HighlightedText
                text={text}
                ranges={findMatchRanges(text, query)}
                lang={lang}
                color={isCompleted ? 'textMuted' : 'text'}
                style={isCompleted && styles.completed}
              />
              <View style={styles.facts}>
                {owner ? renderFact('person-outline', owner) : null}
                {dueDate ? renderFact('calendar-outline', dueDate) : null}
              </View>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const createStyles = ({ radii, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
    title: { paddingHorizontal: spacing.sm, marginBottom: spacing.xs },
    item: {
      flexDirection: 'row',
      gap: 10,
      minHeight: touchTarget,
      paddingHorizontal: 6,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
    },
    checkbox: { justifyContent: 'center' },
    texts: { flex: 1 },
    completed: { textDecorationLine: 'line-through' },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
    fact: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    factText: { flexShrink: 1 },
  });
