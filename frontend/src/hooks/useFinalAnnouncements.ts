import { useEffect, useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { selectReaderLang } from '../store/profile/selectors';
import { selectSegments, selectTranscriptStatus } from '../store/transcripts/selectors';
import { getTextInLang } from '../utils/text';
import { useAppSelector } from './useAppStore';

/** Has the screen reader speak each new final, in the reader's language where it has one. */
export function useFinalAnnouncements(meetingId: string): void {
  const { device } = useServices();
  const readerLang = useAppSelector(selectReaderLang);
  const finals = useAppSelector((state) => selectSegments(state, meetingId));
  const isLoaded = useAppSelector((state) => selectTranscriptStatus(state, meetingId) === 'loaded');
  const announcedCount = useRef<number | null>(null);

  useEffect(() => {
    if (!isLoaded) return;
    // Lines from before the screen opened are not announced.
    for (const segment of finals.slice(announcedCount.current ?? finals.length)) {
      const text =
        getTextInLang(segment, readerLang) || segment.translatedText || segment.originalText;
      if (text) device.announce(text);
    }
    announcedCount.current = finals.length;
  }, [device, finals, isLoaded, readerLang]);
}
