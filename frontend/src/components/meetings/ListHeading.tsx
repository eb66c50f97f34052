import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { SectionLabel } from '../common/SectionLabel';

export function ListHeading({ children }: { children: string }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <SectionLabel role="heading" style={styles.heading}>
      {children}
    </SectionLabel>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
