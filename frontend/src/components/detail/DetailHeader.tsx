import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { MeetingFacts } from './MeetingFacts';

interface DetailHeaderProps {
  meeting: Meeting;
  onBack: () => void;
  onOpenSearch: () => void;
  onOpenMenu: () => void;
}

export function DetailHeader({
  meeting,
  onBack,
  onOpenSearch,
  onOpenMenu,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />
        <View style={styles.compactTitle}>
          {isCompact && (
            <AppText
              role="heading"
              variant="label"
              weight="bold"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >
              {meeting.title}
            </AppText>
          )}
        </View>
        <IconButton
          icon="search-outline"
          accessibilityLabel={t('detail.search.open')}
          onPress={onOpenSearch}
        />
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('detail.moreActions')}
          onPress={onOpenMenu}
        />
      </View>
      {!isCompact && (
        <View>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {meeting.title}
          </AppText>
          <MeetingFacts meeting={meeting} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    compactTitle: { flex: 1 },
  });
