import { createSelector } from '@reduxjs/toolkit';

import { DURATION_WARNING_SEC } from '../../config/live';
import { INITIAL_STREAM_STATUS, type StreamStatus } from '../../services/live/StreamStatusTracker';
import type { ConnectionState, PauseReason } from '../../types/live';
import type { Segment } from '../../types/meeting';
import { selectSegments } from '../transcripts/selectors';
import type { RootState } from '../types';

const NO_PARTIALS: Segment[] = [];

export function selectLiveMeetingId(state: RootState): string | null {
  return state.live.recording?.meetingId ?? null;
}

function selectLastFinalIndex(state: RootState): number {
  const meetingId = selectLiveMeetingId(state);
  const finals = meetingId === null ? [] : selectSegments(state, meetingId);
  return finals[finals.length - 1]?.index ?? -1;
}

/** Leaves out a partial from the moment that its final is in the transcript. */
export const selectPartials = createSelector(
  [(state: RootState) => state.live.recording?.partials ?? NO_PARTIALS, selectLastFinalIndex],
  (partials, lastFinalIndex): Segment[] => partials.filter(({ index }) => index > lastFinalIndex),
);

export function selectPauseReason(state: RootState): PauseReason | null {
  return state.live.recording?.pauseReason ?? null;
}

export function selectElapsedSec(state: RootState): number {
  return state.live.recording?.elapsedSec ?? 0;
}

export function selectIsNearMaxDuration(state: RootState): boolean {
  return selectElapsedSec(state) >= DURATION_WARNING_SEC;
}

export function selectInputLevel(state: RootState): number {
  return state.live.recording?.inputLevel ?? 0;
}

export function selectDroppedAudioSec(state: RootState): number {
  return Math.ceil((state.live.recording?.droppedAudioMs ?? 0) / 1000);
}

function selectLiveStreamStatus(state: RootState): StreamStatus {
  const { recording, streams } = state.live;
  return (recording && streams[recording.meetingId]) ?? INITIAL_STREAM_STATUS;
}

export function selectConnectionState(state: RootState): ConnectionState {
  return selectLiveStreamStatus(state).connection;
}

export function selectBacklogSec(state: RootState): number {
  return selectLiveStreamStatus(state).backlogSec;
}

export function selectIsBufferNearlyFull(state: RootState): boolean {
  return selectLiveStreamStatus(state).isBufferNearlyFull;
}

/** Null unless the meeting has ended and is still sending audio. */
export function selectUploadState(
  state: RootState,
  meetingId: string,
): Pick<StreamStatus, 'connection' | 'backlogSec'> | null {
  return meetingId === selectLiveMeetingId(state) ? null : (state.live.streams[meetingId] ?? null);
}
