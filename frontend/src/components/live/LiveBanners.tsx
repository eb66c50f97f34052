import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_DURATION_SEC } from '../../config/live';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import { selectIsSessionExpired } from '../../store/auth/selectors';
import {
  selectDroppedAudioSec,
  selectElapsedSec,
  selectIsBufferNearlyFull,
  selectIsNearMaxDuration,
  selectPauseReason,
} from '../../store/live/selectors';
import { droppedAudioNoticeDismissed } from '../../store/live/slice';
import { formatClock, formatDuration } from '../../utils/format';
import { Banner } from '../common/Banner';
import { ConnectionBanner } from './ConnectionBanner';

const PAUSE_APPEARANCES = {
  user: { tone: 'info', icon: 'pause-circle-outline' },
  call: { tone: 'warning', icon: 'call-outline' },
  callEnded: { tone: 'warning', icon: 'play-circle-outline' },
  microphone: { tone: 'error', icon: 'mic-off-outline' },
  restart: { tone: 'warning', icon: 'refresh-circle-outline' },
} as const;

/** Every notice about the live meeting. Several at once scroll, so the transcript stays in view. */
export function LiveBanners({ isMicrophoneDenied }: { isMicrophoneDenied: boolean }): ReactNode {
  const { t } = useTranslation();
  const lang = useInterfaceLang();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const pauseReason = useAppSelector(selectPauseReason);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isBufferNearlyFull = useAppSelector(selectIsBufferNearlyFull);
  const droppedAudioSec = useAppSelector(selectDroppedAudioSec);
  const isNearMaxDuration = useAppSelector(selectIsNearMaxDuration);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.banners}
      contentContainerStyle={styles.content}
    >
      {isMicrophoneDenied && (
        <Banner
          isFullWidth
          tone="error"
          icon="mic-off-outline"
          message={t('live.banner.microphoneDenied')}
          action={{ label: t('common.openSettings'), onPress: () => device.openSystemSettings() }}
        />
      )}
      {pauseReason && !isMicrophoneDenied && (
        <Banner
          isFullWidth
          {...PAUSE_APPEARANCES[pauseReason]}
          message={t(`live.paused.${pauseReason}`)}
        />
      )}
      {isSessionExpired && (
        <Banner
          isFullWidth
          tone="error"
          icon="key-outline"
          message={t('live.banner.sessionExpired')}
        />
      )}
      <ConnectionBanner />
      {isBufferNearlyFull && droppedAudioSec === 0 && (
        <Banner
          isFullWidth
          tone="error"
          icon="warning-outline"
          message={t('live.banner.bufferNearlyFull')}
        />
      )}
      {droppedAudioSec > 0 && (
        <Banner
          isFullWidth
          tone="error"
          icon="warning-outline"
          message={t('live.banner.audioDropped', {
            duration: formatDuration(droppedAudioSec, lang),
          })}
          // The duration grows for as long as the outage lasts.
          announcement={t('live.banner.audioDroppedAnnouncement')}
          onDismiss={() => dispatch(droppedAudioNoticeDismissed())}
        />
      )}
      {isNearMaxDuration && <MaxDurationBanner />}
    </ScrollView>
  );
}

function MaxDurationBanner(): ReactNode {
  const { t } = useTranslation();
  const remainingSec = MAX_DURATION_SEC - useAppSelector(selectElapsedSec);
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon="hourglass-outline"
      message={t('live.banner.nearMaxDuration')}
      detail={formatClock(remainingSec)}
    />
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, maxHeight: '30%' },
  content: { gap: 1 },
});
