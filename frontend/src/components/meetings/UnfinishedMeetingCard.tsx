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
import type { Meeting } from '../../types/meeting';
import { Button } from '../common/Button';
import { InlineMessage } from '../common/InlineMessage';
import { EndMeetingDialog } from './EndMeetingDialog';
import { ListHeading } from './ListHeading';
import { MeetingOverview } from './MeetingOverview';
import { MicrophoneDeniedNotice } from './MicrophoneDeniedNotice';
import { SwipeableCard } from './SwipeableCard';

interface UnfinishedMeetingCardProps {
  meeting: Meeting;
  onOpen: () => void;
  onEnded: () => void;
  onDelete: (meeting: Meeting) => void;
}

/** The meeting that is still recording or is paused, with the controls to continue or end it. */
export function UnfinishedMeetingCard({
  meeting,
  onOpen,
  onEnded,
  onDelete,
}: UnfinishedMeetingCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const durationSec = Math.max(useAppSelector(selectElapsedSec), meeting.durationSec);
  const { run, isRunning, errorMessage } = useCommand();
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const requestDeletion = (): void => onDelete(meeting);

  const resumeRecording = (): Promise<void> =>
    run(async () => {
      const result = await dispatch(resumeMeeting());
      setIsMicrophoneDenied(result === 'microphoneDenied');
      if (result === 'resumed') onOpen();
    });

  const endRecording = (): void => {
    device.playHaptic('success');
    void dispatch(endMeeting()).then(onEnded);
  };

  return (
    <>
      <ListHeading>{t('meetings.unfinished.heading')}</ListHeading>
      <SwipeableCard meeting={meeting} onDelete={requestDeletion} style={styles.card}>
        <MeetingOverview
          meeting={{ ...meeting, durationSec }}
          onOpen={onOpen}
          onDelete={requestDeletion}
        />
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
                onPress={onOpen}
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
      </SwipeableCard>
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
