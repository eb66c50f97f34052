import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Card } from '../common/Card';

const TITLE_WIDTHS = ['70%', '50%', '62%'] as const;

export function MeetingListSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <View style={styles.search} />
      <View style={[styles.bar, styles.heading]} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.bar, styles.title, { width }]} />
          <View style={[styles.bar, styles.date]} />
          <View style={[styles.bar, styles.chip]} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    list: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, overflow: 'hidden' },
    search: { height: touchTarget + 2, borderRadius: radii.input, backgroundColor: colors.border },
    card: { gap: spacing.md },
    bar: { height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
    heading: { width: 56, marginTop: spacing.sm },
    title: { height: 18, marginTop: spacing.xs },
    date: { width: '40%' },
    chip: { width: 132, height: 24, marginTop: spacing.xs },
  });
