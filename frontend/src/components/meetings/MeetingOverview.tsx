import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { selectIsOnline } from '../../store/app/selectors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { formatDayTime, formatDuration, formatLanguagePair } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getDisplayStatus, STATUS_APPEARANCE } from './meetingStatus';

interface MeetingOverviewProps {
  meeting: Meeting;
  isDisabled: boolean;
  onOpen: () => void;
  /** Called on a long press and from the screen reader's actions, as alternatives to the swipe. */
  onDelete: () => void;
}

/** The pressable body of a meeting's card. */
export function MeetingOverview({
  meeting,
  isDisabled,
  onOpen,
  onDelete,
}: MeetingOverviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const lang = useInterfaceLang();
  const status = getDisplayStatus(meeting, useAppSelector(selectIsOnline));
  const { icon, color } = STATUS_APPEARANCE[status];
  const statusText = t(`meetings.status.${status}`);
  const date = formatDayTime(meeting.createdAt, lang);
  const duration = formatDuration(meeting.durationSec, lang);
  const languages = formatLanguagePair(meeting);

  return (
    <Touchable
      aria-label={[meeting.title, date, duration, languages, statusText].join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'delete') onDelete();
      }}
      disabled={isDisabled}
      onPress={() => onOpen()}
      onLongPress={() => onDelete()}
      style={styles.overview}
    >
      <AppText variant="heading" numberOfLines={2}>
        {meeting.title}
      </AppText>
      <AppText variant="label" color="textMuted">{`${date} · ${duration}`}</AppText>
      {meeting.topicTitles?.length ? (
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {meeting.topicTitles.join(' · ')}
        </AppText>
      ) : null}
      <View style={styles.footer}>
        <Chip label={languages} />
        <View style={styles.status}>
          <Icon name={icon} size={16} color={color} maxFontScale={1.5} />
          <AppText variant="caption" color={color} style={styles.statusText}>
            {statusText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    overview: { gap: 2, padding: spacing.lg, borderRadius: radii.card - 1 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      marginTop: spacing.sm,
    },
    status: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.xs },
    statusText: { flexShrink: 1 },
  });
