import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Button } from '../common/Button';
import { EndMeetingDialog } from '../meetings/EndMeetingDialog';
import { LevelMeter } from './LevelMeter';

interface RecordingBarProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onEnd: () => void;
}

const MAX_FONT_SCALE = 1.2;
/** Below this width, the Vietnamese labels do not fit beside their icons. */
const MIN_WIDTH_FOR_ICONS = 350;

export function RecordingBar({ isPaused, onTogglePause, onEnd }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / Math.min(fontScale, MAX_FONT_SCALE) >= MIN_WIDTH_FOR_ICONS;
  const pauseIcon = isPaused ? 'play' : 'pause';
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  return (
    <View style={styles.bar}>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={hasIcons ? pauseIcon : undefined}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        maxFontScale={MAX_FONT_SCALE}
        onPress={onTogglePause}
        style={styles.button}
      />
      <LevelMeter isPaused={isPaused} />
      <Button
        variant="danger"
        icon={hasIcons ? 'stop' : undefined}
        label={t('live.end')}
        maxFontScale={MAX_FONT_SCALE}
        onPress={() => setIsConfirmingEnd(true)}
        style={styles.button}
      />
      <EndMeetingDialog
        isVisible={isConfirmingEnd}
        onEnd={onEnd}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    button: { flex: 1, alignSelf: 'stretch', gap: 6, paddingHorizontal: spacing.xs },
  });
