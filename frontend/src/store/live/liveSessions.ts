import type { MeetingStream } from '../../services/live/MeetingStream';
import type { Recorder } from '../../services/live/Recorder';

/** The meeting that is live or paused. */
export interface Recording {
  meetingId: string;
  recorder: Recorder;
  stream: MeetingStream;
}

/** The running objects behind the live state, which Redux state cannot hold. */
export interface LiveSessions {
  recording: Recording | null;
  /** By meeting id: the recording's stream, and those of ended meetings with pending audio. */
  streams: Map<string, MeetingStream>;
}

export function createLiveSessions(): LiveSessions {
  return { recording: null, streams: new Map() };
}
