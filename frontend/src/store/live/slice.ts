import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StreamStatus } from '../../services/live/StreamStatusTracker';
import type { PauseReason } from '../../types/live';
import type { Segment } from '../../types/meeting';

interface RecordingState {
  meetingId: string;
  /** Null while recording. */
  pauseReason: PauseReason | null;
  elapsedSec: number;
  inputLevel: number;
  /** In index order. Includes the finals that are not saved yet. */
  partials: Segment[];
  /** Since the notice was last dismissed. */
  droppedAudioMs: number;
}

export interface LiveState {
  recording: RecordingState | null;
  /** By meeting id. A stream outlives its recording until all audio is transcribed. */
  streams: Record<string, StreamStatus>;
}

type MeetingAction<Fields = object> = PayloadAction<{ meetingId: string } & Fields>;

const initialState: LiveState = { recording: null, streams: {} };

/** Null for an ended meeting, whose stream may still report while another meeting records. */
function findRecording(state: LiveState, meetingId: string): RecordingState | null {
  return state.recording?.meetingId === meetingId ? state.recording : null;
}

const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    recordingOpened(
      state,
      { payload }: MeetingAction<Pick<RecordingState, 'pauseReason' | 'elapsedSec'>>,
    ) {
      state.recording = { ...payload, inputLevel: 0, partials: [], droppedAudioMs: 0 };
    },
    recordingClosed(state) {
      state.recording = null;
    },
    pauseReasonChanged({ recording }, { payload }: PayloadAction<PauseReason | null>) {
      if (!recording) return;
      recording.pauseReason = payload;
      recording.inputLevel = 0;
    },
    audioRecorded(
      { recording },
      { payload }: PayloadAction<Pick<RecordingState, 'elapsedSec' | 'inputLevel'>>,
    ) {
      if (!recording) return;
      recording.elapsedSec = payload.elapsedSec;
      if (recording.pauseReason === null) recording.inputLevel = payload.inputLevel;
    },
    partialReceived(state, { payload: partial }: PayloadAction<Segment>) {
      const recording = findRecording(state, partial.meetingId);
      if (!recording) return;
      const others = recording.partials.filter(({ index }) => index !== partial.index);
      recording.partials = [...others, partial].sort((a, b) => a.index - b.index);
    },
    partialsRemoved(state, { payload }: MeetingAction<{ indexes: number[] }>) {
      const recording = findRecording(state, payload.meetingId);
      if (!recording?.partials.some(({ index }) => payload.indexes.includes(index))) return;
      recording.partials = recording.partials.filter(
        ({ index }) => !payload.indexes.includes(index),
      );
    },
    audioDropped(state, { payload }: MeetingAction<{ durationMs: number }>) {
      const recording = findRecording(state, payload.meetingId);
      if (recording) recording.droppedAudioMs += payload.durationMs;
    },
    droppedAudioNoticeDismissed({ recording }) {
      if (recording) recording.droppedAudioMs = 0;
    },
    streamStatusChanged(state, { payload }: MeetingAction<{ status: StreamStatus }>) {
      state.streams[payload.meetingId] = payload.status;
    },
    streamClosed(state, { payload }: MeetingAction) {
      delete state.streams[payload.meetingId];
    },
  },
});

export const liveReducer = liveSlice.reducer;

export const {
  audioDropped,
  audioRecorded,
  droppedAudioNoticeDismissed,
  partialReceived,
  partialsRemoved,
  pauseReasonChanged,
  recordingClosed,
  recordingOpened,
  streamClosed,
  streamStatusChanged,
} = liveSlice.actions;
