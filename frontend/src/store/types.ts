import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ApiClient } from '../services/api/ApiClient';
import type { MeetingSearch } from '../services/search/MeetingSearch';
import type { Repositories } from '../services/storage/createRepositories';
import type { Services } from '../types/services';
import type { LiveSessions } from './live/liveSessions';
import type { MeetingTasks } from './MeetingTasks';
import type { rootReducer } from './rootReducer';

/** The extra argument of every thunk. */
export interface ThunkExtra {
  services: Services;
  api: ApiClient;
  repositories: Repositories;
  liveSessions: LiveSessions;
  tasks: MeetingTasks;
  search: MeetingSearch;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
