import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { connectivityChanged } from './app/slice';
import { selectMustSignOut } from './auth/selectors';
import { closeSession } from './auth/session';
import { signedOut } from './auth/slice';
import { ignoreReportedError } from './ignoreReportedError';
import { applyFreeMeetingRule } from './meetings/completion';
import { meetingChanged, meetingDeleted } from './meetings/slice';
import { checkPlan } from './plan/thunks';
import { profileChanged } from './profile/slice';
import { fillLiveTranslations } from './transcripts/liveTranslations';
import {
  faceToFaceToggled,
  finalSegmentSaved,
  segmentsUpdated,
  summaryRecordSaved,
  transcriptLoaded,
} from './transcripts/slice';
import type { AppDispatch, RootState, ThunkExtra } from './types';

/** The reactions of one feature to the actions of another. */
export function createListeners({ search }: ThunkExtra): Middleware<object, RootState> {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    predicate: (_action, state, previousState) =>
      selectMustSignOut(state) && !selectMustSignOut(previousState),
    effect: (_action, { dispatch }) => dispatch(closeSession()),
  });

  startListening({
    actionCreator: connectivityChanged,
    effect: async ({ payload: isOnline }, { dispatch }) => {
      if (isOnline) await dispatch(checkPlan());
    },
  });

  startListening({
    actionCreator: meetingChanged,
    effect: async ({ payload: { meetingId, changes } }, { dispatch }) => {
      if (changes.status !== 'ended') return;
      await dispatch(applyFreeMeetingRule(meetingId)).catch(ignoreReportedError);
    },
  });

  startListening({
    matcher: isAnyOf(
      finalSegmentSaved,
      transcriptLoaded,
      faceToFaceToggled,
      profileChanged,
      connectivityChanged,
      meetingChanged,
    ),
    effect: (_action, { dispatch }) => dispatch(fillLiveTranslations()),
  });

  const isMeetingTextChange = isAnyOf(
    finalSegmentSaved,
    segmentsUpdated,
    summaryRecordSaved,
    meetingDeleted,
  );
  startListening({
    matcher: isMeetingTextChange,
    effect: (action) => {
      if (isMeetingTextChange(action)) search.cache.invalidateMeeting(action.payload.meetingId);
    },
  });

  startListening({ actionCreator: signedOut, effect: () => search.cache.clear() });

  return middleware;
}
