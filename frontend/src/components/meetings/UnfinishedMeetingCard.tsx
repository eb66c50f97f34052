import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { selectElapsedSec } from '../../store/live/selectors';
import { endMeeting, resumeMeeting } from '../../store/live/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Button } from '../common/Button';
import { InlineMessage } from '../common/InlineMessage';
import { EndMeetingDialog } from './EndMeetingDialog';
import { ListHeading } from './ListHeading';
import { MeetingCard, type MeetingCardProps } from './MeetingCard';
import { MicrophoneDeniedNotice } from './MicrophoneDeniedNotice';

/** The meeting that is still recording or is paused, with the controls to continue or end it. */
export function UnfinishedMeetingCard({ meeting, onOpen, onDelete }: MeetingCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const durationSec = Math.max(useAppSelector(selectElapsedSec), meeting.durationSec);
  const { run, isRunning, errorMessage } = useCommand();
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const openLive = (): void => onOpen({ meetingId: meeting.id });

  const resumeRecording = (): Promise<void> =>
    run(async () => {
      const result = await dispatch(resumeMeeting());
      setIsMicrophoneDenied(result === 'microphoneDenied');
      if (result === 'resumed') openLive();
    });

  const endRecording = (): void => {
    device.playHaptic('success');
    void dispatch(endMeeting()).then(() =>
      onOpen({ meetingId: meeting.id, initialTab: 'summary' }),
    );
  };

  return (
    <>
      <ListHeading>{t('meetings.unfinished.heading')}</ListHeading>
      <MeetingCard
        meeting={{ ...meeting, durationSec }}
        onOpen={onOpen}
        onDelete={onDelete}
        style={styles.card}
      >
        <View style={styles.controls}>
          {isMicrophoneDenied && <MicrophoneDeniedNotice />}
          {errorMessage && <InlineMessage message={errorMessage} />}
          <View style={styles.buttons}>
            {meeting.status === 'paused' ? (
              <Button
                size="small"
                icon="play"
                label={t('live.resume')}
                isLoading={isRunning}
                onPress={resumeRecording}
                style={styles.button}
              />
            ) : (
              <Button
                size="small"
                icon="mic"
                label={t('meetings.unfinished.open')}
                onPress={openLive}
                style={styles.button}
              />
            )}
            <Button
              variant="secondary"
              size="small"
              icon="stop"
              label={t('live.end')}
              onPress={() => setIsConfirmingEnd(true)}
              style={styles.button}
            />
          </View>
        </View>
      </MeetingCard>
      <EndMeetingDialog
        isVisible={isConfirmingEnd}
        onEnd={endRecording}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { borderColor: colors.primary },
    controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    button: { flexGrow: 1, minWidth: '46%' },
  });
