export type LimitCode = 'connection_limit' | 'account_audio_limit' | 'server_audio_limit';

/** The state of the link between a meeting and the server. */
export type ConnectionState =
  | { kind: 'connecting' }
  | { kind: 'connected' }
  /** Connected again, and sending audio that was buffered during an outage. */
  | { kind: 'catchingUp' }
  /** Connected throughout, but the link is slower than the audio. */
  | { kind: 'behind' }
  | { kind: 'reconnecting' }
  | { kind: 'serviceUnavailable' }
  | { kind: 'limitReached'; limit: LimitCode };

export type PauseReason =
  | 'user'
  | 'call'
  /** The call that paused the meeting is over, and the user is asked to resume. */
  | 'callEnded'
  /** Capture stopped and could not be restarted. */
  | 'microphone'
  /** The app was killed during the meeting. */
  | 'restart';
