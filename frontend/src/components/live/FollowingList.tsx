import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useFollowLatest } from '../../hooks/useFollowLatest';
import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import type { TranscriptItem } from '../../utils/transcriptItems';
import { Button } from '../common/Button';
import { TranscriptList, type TranscriptListRef } from '../transcript/TranscriptList';

interface FollowingListProps {
  items: TranscriptItem[];
  onOpenActions: (segmentIndex: number) => void;
}

/** A transcript that opens at its latest line and stays there until the reader scrolls up. */
export function FollowingList({ items, onOpenActions }: FollowingListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { durations } = useTheme();
  const listRef = useRef<TranscriptListRef>(null);
  const [initialScrollIndex] = useState(items.length - 1);
  const { isFollowing, jumpToLatest, scrollHandlers } = useFollowLatest(listRef);

  return (
    <View style={styles.container}>
      <TranscriptList
        {...scrollHandlers}
        ref={listRef}
        items={items}
        initialScrollIndex={initialScrollIndex}
        onOpenActions={onOpenActions}
      />
      {!isFollowing && (
        <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.jump}>
          <Button
            size="small"
            icon="arrow-down"
            label={t('live.jumpToLatest')}
            maxFontScale={1.2}
            onPress={jumpToLatest}
            style={styles.jumpButton}
          />
        </Animated.View>
      )}
    </View>
  );
}

const createStyles = ({ radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    jump: {
      position: 'absolute',
      bottom: spacing.md,
      alignSelf: 'center',
      borderRadius: radii.pill,
      boxShadow: shadows.floating,
    },
    jumpButton: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  });
