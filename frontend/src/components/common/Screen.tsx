import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';

/** A screen's ground, clear of the status bar. Whatever sits at the bottom adds that inset itself. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
