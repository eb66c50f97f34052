import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectConnectionState } from '../../store/live/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LevelMeter } from './LevelMeter';

interface RecordingBarProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onEnd: () => void;
}

export function RecordingBar({ isPaused, onTogglePause, onEnd }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isConnected = useAppSelector((state) => selectConnectionState(state).kind === 'connected');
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
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        isDestructive
        title={t('live.confirmEnd.title')}
        message={t(isConnected ? 'live.confirmEnd.message' : 'live.confirmEnd.bufferedMessage')}
        confirmLabel={t('live.confirmEnd.confirm')}
        cancelLabel={t('live.confirmEnd.cancel')}
        onConfirm={onEnd}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    button: { flex: 1, alignSelf: 'stretch', gap: 6, paddingHorizontal: spacing.xs },
  });
