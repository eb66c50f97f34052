import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { selectPauseReason } from '../store/live/selectors';
import { changeLanguages, endMeeting, pauseMeeting, resumeMeeting } from '../store/live/thunks';
import type { Lang, LanguagePair } from '../types/language';
import { setPairSide } from '../utils/languagePair';
import { useAppDispatch, useAppSelector } from './useAppStore';

export interface LiveControls {
  isPaused: boolean;
  /** True when the last Resume was refused the microphone. */
  isMicrophoneDenied: boolean;
  togglePause: () => void;
  swapLanguages: () => void;
  setLanguage: (side: keyof LanguagePair, lang: Lang) => void;
  endRecording: () => void;
}

export function useLiveControls(pair: LanguagePair): LiveControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isPaused = useAppSelector((state) => selectPauseReason(state) !== null);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  async function togglePause(): Promise<void> {
    if (isPaused) setIsMicrophoneDenied((await dispatch(resumeMeeting())) === 'microphoneDenied');
    else await dispatch(pauseMeeting());
  }

  function applyPair(nextPair: LanguagePair): void {
    device.playHaptic('selection');
    device.announce(
      t('live.languagesChanged', {
        source: t(`common.languages.${nextPair.sourceLang}`),
        target: t(`common.languages.${nextPair.targetLang}`),
      }),
    );
    void dispatch(changeLanguages(nextPair));
  }

  function endRecording(): void {
    device.playHaptic('success');
    void dispatch(endMeeting());
  }

  return {
    isPaused,
    isMicrophoneDenied,
    togglePause,
    swapLanguages: () => applyPair({ sourceLang: pair.targetLang, targetLang: pair.sourceLang }),
    setLanguage: (side, lang) => applyPair(setPairSide(pair, side, lang)),
    endRecording,
  };
}
