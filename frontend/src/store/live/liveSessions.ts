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
  /** True while a new meeting is being stored, before it is in the state. */
  isCreatingMeeting: boolean;
  recording: Recording | null;
  /** By meeting id: the recording's stream, and those of ended meetings with pending audio. */
  streams: Map<string, MeetingStream>;
}

export function createLiveSessions(): LiveSessions {
  return { isCreatingMeeting: false, recording: null, streams: new Map() };
}
