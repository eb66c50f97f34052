import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

export function RecordingBar({ isPaused, onTogglePause, onEnd }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  return (
    <View style={styles.bar}>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        maxFontScale={1.2}
        onPress={onTogglePause}
        style={styles.button}
      />
      <LevelMeter isPaused={isPaused} />
      <Button
        variant="danger"
        icon="stop"
        label={t('live.end')}
        maxFontScale={1.2}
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
