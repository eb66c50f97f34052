import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveStatus, type LiveStatus } from '../../hooks/useLiveStatus';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';

const DOT_COLORS: Record<LiveStatus, ColorName> = {
  connecting: 'textMuted',
  connected: 'success',
  catchingUp: 'primary',
  behind: 'warning',
  reconnecting: 'warning',
  serviceUnavailable: 'error',
  limitReached: 'error',
  paused: 'textMuted',
};

export function ConnectionStatus(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useLiveStatus();

  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[status]] }]} />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {t(`live.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
