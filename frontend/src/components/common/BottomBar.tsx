import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';

/** The controls at the bottom of a screen, clear of the home indicator and the navigation bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom + spacing.xs, spacing.md) }]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
