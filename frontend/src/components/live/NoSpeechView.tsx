import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveStatus } from '../../hooks/useLiveStatus';
import type { LanguagePair } from '../../types/language';
import { StatusView } from '../common/StatusView';

/** Takes the transcript's position until the first line arrives. */
export function NoSpeechView({ pair }: { pair: LanguagePair }): ReactNode {
  const { t } = useTranslation();
  const status = useLiveStatus();

  if (status === 'paused') {
    return (
      <StatusView
        icon="pause"
        title={t('live.empty.pausedTitle')}
        message={t('live.empty.pausedMessage')}
      />
    );
  }
  if (status === 'connecting') {
    return (
      <StatusView
        title={t('live.empty.connectingTitle')}
        message={t('live.empty.connectingMessage')}
      />
    );
  }
  const source = t(`common.languages.${pair.sourceLang}`);
  const target = t(`common.languages.${pair.targetLang}`);
  return (
    <StatusView
      icon="mic"
      title={t('live.empty.listeningTitle')}
      message={
        status === 'connected'
          ? t('live.empty.listeningMessage', { source, target })
          : t('live.empty.bufferingMessage')
      }
    />
  );
}
