import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      <SectionLabel role="heading">{title}</SectionLabel>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    card: { paddingHorizontal: 0, paddingVertical: spacing.sm, overflow: 'hidden' },
  });
