import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { AudioGap } from '../../types/meeting';
import { formatClock } from '../../utils/format';
import { RowNotice } from './RowNotice';

export function GapRow({ gap }: { gap: AudioGap }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const start = formatClock(gap.startMs / 1000);
  const end = formatClock(gap.endMs / 1000);

  return (
    <View style={styles.row}>
      <RowNotice
        icon="cloud-offline-outline"
        color="warning"
        message={t('detail.transcript.gap', { start, end })}
        style={styles.notice}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      marginHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    notice: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.warningTint,
    },
  });
