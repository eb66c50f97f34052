import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ConnectionStatus } from './ConnectionStatus';
import { LiveTimer } from './LiveTimer';
import { TextSizeSheet } from './TextSizeSheet';

interface LiveHeaderProps {
  title: string;
  onLeave: () => void;
  onOpenFaceToFace: () => void;
}

export function LiveHeader({ title, onLeave, onOpenFaceToFace }: LiveHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        accessibilityLabel={t('live.leave')}
        onPress={onLeave}
        style={styles.leave}
      />
      <View style={styles.texts}>
        <View style={!isCompact && styles.timeAndStatus}>
          <LiveTimer variant="title" />
          <ConnectionStatus />
        </View>
        {!isCompact && (
          <AppText role="heading" variant="label" color="textMuted" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <IconButton
        icon="text-outline"
        accessibilityLabel={t('live.textSize.title')}
        onPress={() => setIsTextSizeOpen(true)}
      />
      <IconButton
        icon="people-outline"
        accessibilityLabel={t('live.faceToFace.open')}
        onPress={onOpenFaceToFace}
      />
      <TextSizeSheet isVisible={isTextSizeOpen} onClose={() => setIsTextSizeOpen(false)} />
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingRight: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    leave: { marginRight: -spacing.sm },
    texts: { flex: 1 },
    timeAndStatus: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });
