import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Lang } from '../../types/language';
import { formatClock } from '../../utils/format';
import { getTextInLang } from '../../utils/text';
import { isSegment, type TranscriptItem } from '../../utils/transcriptItems';
import { AppText } from '../common/AppText';

interface FaceToFaceLineProps {
  item: TranscriptItem;
  /** The language of this side, which its notices are in too. */
  lang: Lang;
  isLatest: boolean;
}

export const FaceToFaceLine = memo(function FaceToFaceLine({
  item,
  lang,
  isLatest,
}: FaceToFaceLineProps): ReactNode {
  const t = useTranslation().i18n.getFixedT(lang);
  const styles = useStyles(createStyles);

  function renderNotice(message: string): ReactNode {
    return (
      <AppText variant="label" weight="medium" color="warning" lang={lang}>
        {message}
      </AppText>
    );
  }

  function renderContent(): ReactNode {
    if (!isSegment(item)) {
      const start = formatClock(item.startMs / 1000);
      const end = formatClock(item.endMs / 1000);
      return renderNotice(t('detail.transcript.gap', { start, end }));
    }
    if (item.isFinal && item.originalText === '') {
      return renderNotice(t('detail.transcript.rejected'));
    }
    const text = getTextInLang(item, lang);
    if (!text) {
      return (
        <>
          <AppText variant="heading" weight="regular" color="textSecondary" lang={item.spokenLang}>
            {item.originalText}
          </AppText>
          {item.isFinal && renderNotice(t('detail.transcript.notTranslated'))}
        </>
      );
    }
    const finalColor = isLatest ? 'text' : 'textSecondary';
    return (
      <AppText
        variant={isLatest ? 'display' : 'heading'}
        weight={isLatest ? 'semibold' : 'regular'}
        color={item.isFinal ? finalColor : 'textMuted'}
        lang={lang}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </AppText>
    );
  }

  return <View style={styles.line}>{renderContent()}</View>;
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ line: { paddingHorizontal: spacing.xl, paddingTop: spacing.md } });
