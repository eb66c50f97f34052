import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      boxShadow: shadows.card,
    },
  });
