import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from './AppText';

export function ScreenTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <AppText role="heading" variant="display" style={styles.title}>
      {children}
    </AppText>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  });
