import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCommand } from '../../hooks/useCommand';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { InlineMessage } from '../common/InlineMessage';

export function MicrophoneDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { device } = useServices();
  const { run, errorMessage } = useCommand();
  useAnnouncement(t('meetings.microphone.title'));

  return (
    <View style={styles.notice}>
      <View style={styles.heading}>
        <Icon name="mic-off-outline" size={22} maxFontScale={1.5} color="warning" />
        <AppText role="alert" weight="semibold" color="warning" style={styles.title}>
          {t('meetings.microphone.title')}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary">
        {t('meetings.microphone.message')}
      </AppText>
      <Button
        variant="secondary"
        size="small"
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => run(() => device.openSystemSettings())}
        style={styles.action}
      />
      {errorMessage && <InlineMessage message={errorMessage} />}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.warningTint,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    action: { marginTop: spacing.xs },
  });
