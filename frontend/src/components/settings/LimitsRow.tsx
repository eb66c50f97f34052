import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { MAX_GLOSSARY_ENTRIES } from '../../config/limits';
import { CHUNKS_PER_SECOND, MAX_DURATION_SEC, MAX_PENDING_CHUNKS } from '../../config/live';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { useLimits } from '../../hooks/useLimits';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { formatDuration, formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Spinner } from '../common/Spinner';
import { TextGroup } from '../common/TextGroup';
import { SettingsRow } from './SettingsRow';

export function LimitsRow(): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.limits.title');

  return (
    <>
      <SettingsRow
        icon="speedometer-outline"
        label={title}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <LimitList />
      </BottomSheet>
    </>
  );
}

function LimitList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const lang = useInterfaceLang();
  const { limits, hasFailed, reload } = useLimits();

  const appLimits = [
    ['meetingLength', formatDuration(MAX_DURATION_SEC, lang)],
    ['offlineAudio', formatDuration(MAX_PENDING_CHUNKS / CHUNKS_PER_SECOND, lang)],
    ['glossaryTerms', formatNumber(MAX_GLOSSARY_ENTRIES, lang)],
  ] as const;
  const serverLimits = limits
    ? ([
        ['audioPerDay', formatDuration(limits.audioHoursPerDay * 3600, lang)],
        ['summariesPerDay', formatNumber(limits.summariesPerDay, lang)],
        ['translationsPerDay', formatNumber(limits.translationsPerDay, lang)],
        ['concurrentMeetings', formatNumber(limits.concurrentMeetings, lang)],
      ] as const)
    : [];

  return (
    <View>
      {[...appLimits, ...serverLimits].map(([key, value], index) => (
        <Fragment key={key}>
          {index > 0 && <Divider bold />}
          <TextGroup style={styles.limit}>
            <AppText color="textSecondary" style={styles.name}>
              {t(`settings.limits.${key}`)}
            </AppText>
            <AppText weight="semibold">{value}</AppText>
          </TextGroup>
        </Fragment>
      ))}
      {!limits && !hasFailed && <Spinner />}
      {!limits && hasFailed && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('settings.limits.loadFailed')}
          action={{ label: t('common.retry'), onPress: reload }}
          style={styles.failure}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    limit: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.md,
    },
    name: { flex: 1 },
    failure: { marginTop: spacing.sm },
  });
