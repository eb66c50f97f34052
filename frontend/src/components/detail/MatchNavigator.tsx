import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface MatchNavigatorProps {
  matchCount: number;
  matchPosition: number;
  onMove: (step: 1 | -1) => void;
}

/** Sits above the transcript, where the keyboard cannot cover it. */
export function MatchNavigator({
  matchCount,
  matchPosition,
  onMove,
}: MatchNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasMatches = matchCount > 0;
  const label = hasMatches
    ? t('detail.search.position', { position: matchPosition + 1, total: matchCount })
    : t('detail.search.noMatches');
  useAnnouncement(label);

  function moveToMatch(step: 1 | -1): void {
    Keyboard.dismiss();
    onMove(step);
  }

  return (
    <View style={styles.bar}>
      <AppText
        variant="label"
        weight="medium"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton
        icon="chevron-up"
        variant="plain"
        accessibilityLabel={t('detail.search.previous')}
        isDisabled={!hasMatches}
        onPress={() => moveToMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        variant="plain"
        accessibilityLabel={t('detail.search.next')}
        isDisabled={!hasMatches}
        onPress={() => moveToMatch(1)}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    label: { flex: 1 },
  });
