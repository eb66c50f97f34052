import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { findMatchRanges } from '../../services/search/matching';
import { getTranscriptTextStyle } from '../../styles/transcriptText';
import { LANGUAGE_TAGS, type Lang } from '../../types/language';
import type { TextSize } from '../../types/profile';
import { HighlightedText } from '../common/HighlightedText';

interface SegmentTextProps {
  text: string;
  lang: Lang | null;
  readerLang: Lang;
  textSize: TextSize;
  query: string;
  isFinal: boolean;
  onOpenActions: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One text of a line. Each is its own accessibility element, so that it keeps its own language. */
export function SegmentText({
  text,
  lang,
  readerLang,
  textSize,
  query,
  isFinal,
  onOpenActions,
  style,
}: SegmentTextProps): ReactNode {
  const { t } = useTranslation();
  // Many Android phones have no medium weight for Chinese.
  const emphasisWeight = lang === 'zh' ? 'semibold' : 'medium';

  return (
    <View
      accessible={text !== ''}
      accessibilityLanguage={lang ? LANGUAGE_TAGS[lang] : undefined}
      accessibilityActions={isFinal ? [{ name: 'longpress', label: t('detail.line.actions') }] : []}
      onAccessibilityAction={onOpenActions}
      style={style}
    >
      <HighlightedText
        text={text}
        ranges={findMatchRanges(text, query)}
        lang={lang ?? 'en'}
        weight={lang === readerLang ? emphasisWeight : 'regular'}
        color={isFinal ? 'text' : 'textMuted'}
        style={getTranscriptTextStyle(textSize)}
      />
    </View>
  );
}
