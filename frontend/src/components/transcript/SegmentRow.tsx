import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { findMatchRanges } from '../../services/search/matching';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { LANGS, type Lang } from '../../types/language';
import type { Segment } from '../../types/meeting';
import type { TextSize } from '../../types/profile';
import { RowNotice } from './RowNotice';
import { SegmentCaption } from './SegmentCaption';
import { SegmentText } from './SegmentText';

interface SegmentRowProps {
  segment: Segment;
  readerLang: Lang;
  textSize: TextSize;
  isStacked: boolean;
  query: string;
  /** True for the line that a search or a summary topic points to. */
  isFocused: boolean;
  onOpenActions: (segmentIndex: number) => void;
}

/** Keeps the start of a scroll from flashing the pressed state. */
const PRESS_DELAY_MS = 120;

export const SegmentRow = memo(function SegmentRow({
  segment,
  readerLang,
  textSize,
  isStacked,
  query,
  isFocused,
  onOpenActions,
}: SegmentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isFinal, originalText, translatedText } = segment;
  const isRejected = isFinal && originalText === '';
  const hasActions = isFinal && !isRejected;
  const openActions = (): void => onOpenActions(segment.index);
  const textProps = { readerLang, textSize, query, isFinal, onOpenActions: openActions };
  const translationStyle = isStacked ? styles.beneath : styles.column;

  return (
    <Pressable
      testID={`segment-${segment.index}`}
      accessible={false}
      unstable_pressDelay={PRESS_DELAY_MS}
      onLongPress={hasActions ? openActions : undefined}
      style={({ pressed }) => [
        isFocused && styles.focused,
        pressed && hasActions && styles.pressed,
      ]}
    >
      <View style={styles.content}>
        <SegmentCaption segment={segment} color={isFocused ? 'textSecondary' : 'textMuted'} />
        {isRejected ? (
          <RowNotice icon="alert-circle-outline" message={t('detail.transcript.rejected')} />
        ) : (
          <View style={!isStacked && styles.columns}>
            <SegmentText
              {...textProps}
              text={originalText}
              lang={segment.spokenLang}
              style={!isStacked && styles.column}
            />
            {isFinal && translatedText === '' ? (
              <RowNotice
                icon="time-outline"
                message={t('detail.transcript.notTranslated')}
                style={translationStyle}
              />
            ) : (
              <SegmentText
                {...textProps}
                text={translatedText}
                lang={segment.targetLang}
                style={translationStyle}
              />
            )}
          </View>
        )}
        {getFurtherTranslations(segment, readerLang, query).map(({ lang, text }) => (
          <SegmentText {...textProps} key={lang} text={text} lang={lang} style={styles.beneath} />
        ))}
      </View>
      {isFocused && <View style={styles.focusMarker} />}
    </Pressable>
  );
});

/** The translations outside both columns that are in the reader's language or match the search. */
function getFurtherTranslations(
  segment: Segment,
  readerLang: Lang,
  query: string,
): { lang: Lang; text: string }[] {
  return LANGS.flatMap((lang) => {
    const text = segment.extraTranslations?.[lang];
    if (!text) return [];
    return lang === readerLang || findMatchRanges(text, query).length > 0 ? [{ lang, text }] : [];
  });
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      gap: 2,
      marginHorizontal: spacing.lg,
      paddingTop: 10,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    columns: { flexDirection: 'row', gap: spacing.lg },
    column: { flex: 1 },
    beneath: {
      marginTop: 6,
      paddingLeft: 10,
      borderLeftWidth: 2,
      borderColor: colors.accent,
    },
    focused: { backgroundColor: colors.chip },
    focusMarker: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 4,
      backgroundColor: colors.primary,
    },
    pressed: { backgroundColor: colors.ripple },
  });
