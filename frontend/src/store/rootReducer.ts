import { combineReducers } from '@reduxjs/toolkit';

import { appReducer } from './app/slice';
import { authReducer } from './auth/slice';
import { liveReducer } from './live/slice';
import { meetingsReducer } from './meetings/slice';
import { planReducer } from './plan/slice';
import { profileReducer } from './profile/slice';
import { summariesReducer } from './summaries/slice';
import { transcriptsReducer } from './transcripts/slice';

export const rootReducer = combineReducers({
  app: appReducer,
  auth: authReducer,
  live: liveReducer,
  meetings: meetingsReducer,
  plan: planReducer,
  profile: profileReducer,
  summaries: summariesReducer,
  transcripts: transcriptsReducer,
});
