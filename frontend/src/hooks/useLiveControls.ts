import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { selectPauseReason } from '../store/live/selectors';
import { changeLanguages, endMeeting, pauseMeeting, resumeMeeting } from '../store/live/thunks';
import type { Lang, LanguagePair } from '../types/language';
import { useAppDispatch, useAppSelector } from './useAppStore';

export interface LiveControls {
  isPaused: boolean;
  /** True when the last Resume was refused the microphone. */
  isMicrophoneDenied: boolean;
  togglePause: () => void;
  swapLanguages: () => void;
  /** Choosing the other side's language swaps the pair, so the sides always differ. */
  setLanguage: (side: keyof LanguagePair, lang: Lang) => void;
  end: () => void;
}

export function useLiveControls({ sourceLang, targetLang }: LanguagePair): LiveControls {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isPaused = useAppSelector((state) => selectPauseReason(state) !== null);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  async function togglePause(): Promise<void> {
    if (isPaused) setIsMicrophoneDenied((await dispatch(resumeMeeting())) === 'microphoneDenied');
    else await dispatch(pauseMeeting());
  }

  function swapLanguages(): void {
    device.playHaptic('selection');
    void dispatch(changeLanguages({ sourceLang: targetLang, targetLang: sourceLang }));
  }

  function setLanguage(side: keyof LanguagePair, lang: Lang): void {
    const pair = { sourceLang, targetLang, [side]: lang };
    if (pair.sourceLang === pair.targetLang) swapLanguages();
    else void dispatch(changeLanguages(pair));
  }

  function end(): void {
    device.playHaptic('success');
    void dispatch(endMeeting());
  }

  return { isPaused, isMicrophoneDenied, togglePause, swapLanguages, setLanguage, end };
}
