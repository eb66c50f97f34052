import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectElapsedSec } from '../../store/live/selectors';
import { TEXT_VARIANTS } from '../../styles/typography';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';

interface LiveTimerProps {
  variant: 'title' | 'body';
  align?: 'center';
}

const MAX_FONT_SCALE = 1.2;
/** Be Vietnam Pro has no tabular figures, so the timer reserves the width of its widest digits. */
const DIGIT_WIDTH_EM = 0.71;
const COLON_WIDTH_EM = 0.34;

export function LiveTimer({ variant, align }: LiveTimerProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const time = formatClock(useAppSelector(selectElapsedSec));
  const colonCount = time.split(':').length - 1;
  const widthEm = (time.length - colonCount) * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM;

  return (
    <AppText
      role="timer"
      aria-label={t('live.timer', { time })}
      variant={variant}
      weight="bold"
      align={align}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ minWidth: widthEm * TEXT_VARIANTS[variant].fontSize * fontScale }}
    >
      {time}
    </AppText>
  );
}
