import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useFinalAnnouncements } from '../../hooks/useFinalAnnouncements';
import { useLiveControls } from '../../hooks/useLiveControls';
import { useOpenTranscript } from '../../hooks/useOpenTranscript';
import type { Meeting } from '../../types/meeting';
import { BottomBar } from '../common/BottomBar';
import { Screen } from '../common/Screen';
import { FaceToFaceView } from './FaceToFaceView';
import { LanguageBar } from './LanguageBar';
import { LiveBanners } from './LiveBanners';
import { LiveHeader } from './LiveHeader';
import { LiveTranscript } from './LiveTranscript';
import { RecordingBar } from './RecordingBar';

interface LiveViewProps {
  meeting: Meeting;
  onLeave: () => void;
}

/** Values that change many times a second are read by the parts that show them, not here. */
export function LiveView({ meeting, onLeave }: LiveViewProps): ReactNode {
  const { device } = useServices();
  const controls = useLiveControls(meeting);
  const [isFaceToFace, setIsFaceToFace] = useState(false);
  useOpenTranscript(meeting.id);
  useFinalAnnouncements(meeting.id);
  useEffect(() => device.keepScreenAwake(), [device]);

  if (isFaceToFace) {
    return (
      <FaceToFaceView
        meeting={meeting}
        controls={controls}
        onClose={() => setIsFaceToFace(false)}
      />
    );
  }
  return (
    <Screen>
      <LiveHeader
        title={meeting.title}
        onLeave={onLeave}
        onOpenFaceToFace={() => setIsFaceToFace(true)}
      />
      <LiveBanners isMicrophoneDenied={controls.isMicrophoneDenied} />
      <LiveTranscript meeting={meeting} />
      <BottomBar>
        <LanguageBar
          pair={meeting}
          onSwap={controls.swapLanguages}
          onSelect={controls.setLanguage}
        />
        <RecordingBar
          isPaused={controls.isPaused}
          onTogglePause={controls.togglePause}
          onEnd={controls.endRecording}
        />
      </BottomBar>
    </Screen>
  );
}
