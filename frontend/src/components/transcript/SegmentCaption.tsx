import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { LANGUAGE_NAMES } from '../../types/language';
import type { Segment } from '../../types/meeting';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextGroup } from '../common/TextGroup';

interface SegmentCaptionProps {
  segment: Segment;
  color: ColorName;
}

/** When a line was said, in which language, and whether it is bookmarked. */
export function SegmentCaption({ segment, color }: SegmentCaptionProps): ReactNode {
  const { t } = useTranslation();
  const time = formatClock(segment.startMs / 1000);
  const language = segment.spokenLang
    ? LANGUAGE_NAMES[segment.spokenLang]
    : t('detail.transcript.otherLanguage');

  return (
    <View style={styles.caption}>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5}>
        {segment.originalText === '' ? time : `${time} · ${language}`}
      </AppText>
      {segment.isBookmarked && (
        <TextGroup role="img" aria-label={t('detail.transcript.bookmarked')}>
          <Icon name="bookmark" size={13} color="primary" />
        </TextGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
