import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTranscriptStacked } from '../../hooks/useIsTranscriptStacked';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface TranscriptToolbarProps {
  isBookmarksOnly: boolean;
  onChangeBookmarksOnly: (isBookmarksOnly: boolean) => void;
}

/** The column headings and the bookmark filter. */
export function TranscriptToolbar({
  isBookmarksOnly,
  onChangeBookmarksOnly,
}: TranscriptToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isStacked = useIsTranscriptStacked();
  const columnHeadings = [t('detail.transcript.original'), t('detail.transcript.translation')];
  const headings = isStacked ? [columnHeadings.join(' · ')] : columnHeadings;

  return (
    <View style={[styles.toolbar, isBookmarksOnly && styles.filtered]}>
      {(isBookmarksOnly ? [t('detail.transcript.bookmarks')] : headings).map((heading) => (
        <AppText
          key={heading}
          variant="caption"
          weight={isBookmarksOnly ? 'semibold' : 'medium'}
          color={isBookmarksOnly ? 'primary' : 'textMuted'}
          maxFontSizeMultiplier={1.5}
          style={styles.heading}
        >
          {heading}
        </AppText>
      ))}
      <IconButton
        icon={isBookmarksOnly ? 'bookmark' : 'bookmark-outline'}
        variant="plain"
        color={isBookmarksOnly ? 'primary' : 'textMuted'}
        accessibilityLabel={t(
          isBookmarksOnly ? 'detail.transcript.showAll' : 'detail.transcript.bookmarksOnly',
        )}
        onPress={() => onChangeBookmarksOnly(!isBookmarksOnly)}
        style={styles.filterButton}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      height: touchTarget,
      paddingHorizontal: spacing.lg,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    filtered: { backgroundColor: colors.chip },
    heading: { flex: 1 },
    filterButton: { position: 'absolute', right: spacing.xs },
  });
