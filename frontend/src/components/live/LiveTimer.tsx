import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectElapsedSec } from '../../store/live/selectors';
import type { TextVariant } from '../../styles/typography';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';

export function LiveTimer({ variant }: { variant: TextVariant }): ReactNode {
  const { t } = useTranslation();
  const time = formatClock(useAppSelector(selectElapsedSec));

  return (
    <AppText
      role="timer"
      aria-label={t('live.timer', { time })}
      variant={variant}
      weight="bold"
      lang="en"
      accessibilityLanguage={undefined}
      maxFontSizeMultiplier={1.2}
      style={styles.time}
    >
      {time}
    </AppText>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
