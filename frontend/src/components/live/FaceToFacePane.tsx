import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useLiveStatus } from '../../hooks/useLiveStatus';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { LANGUAGE_NAMES, type Lang } from '../../types/language';
import { getTextInLang } from '../../utils/text';
import { getItemKey, isSegment, type TranscriptItem } from '../../utils/transcriptItems';
import { AppText } from '../common/AppText';
import { FaceToFaceLine } from './FaceToFaceLine';

interface FaceToFacePaneProps {
  /** Newest first. */
  items: TranscriptItem[];
  lang: Lang;
}

/** Holds the reader's position while scrolled up, and otherwise follows the latest line. */
const CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 48 };

/** The whole conversation in one language, with the latest line nearest to its reader. */
export function FaceToFacePane({ items, lang }: FaceToFacePaneProps): ReactNode {
  const t = useTranslation().i18n.getFixedT(lang);
  const styles = useStyles(createStyles);
  const status = useLiveStatus();
  const language = LANGUAGE_NAMES[lang];
  // The previous line stays large until the next one can be read in this language.
  const latestItem = items.find((item) => isSegment(item) && getTextInLang(item, lang));

  return (
    <View testID={`face-to-face-${lang}`} style={styles.pane}>
      {items.length === 0 ? (
        <View style={styles.empty}>
          <AppText variant="title" weight="medium" color="textMuted" lang={lang}>
            {t('live.faceToFace.empty')}
          </AppText>
        </View>
      ) : (
        <FlatList
          inverted
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => (
            <FaceToFaceLine item={item} lang={lang} isLatest={item === latestItem} />
          )}
          maintainVisibleContentPosition={CONTENT_POSITION}
          // Android clips rows wrongly inside a rotated parent.
          removeClippedSubviews={false}
          showsVerticalScrollIndicator={false}
          windowSize={7}
        />
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        lang={lang}
        maxFontSizeMultiplier={1.4}
        style={styles.caption}
      >
        {status === 'connected' ? language : `${language} · ${t(`live.status.${status}`)}`}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    pane: { flex: 1, overflow: 'hidden' },
    empty: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.xl },
    caption: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  });
