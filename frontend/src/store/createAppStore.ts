import { configureStore, type Store } from '@reduxjs/toolkit';

import { ApiClient } from '../services/api/ApiClient';
import { MeetingSearch } from '../services/search/MeetingSearch';
import { createRepositories } from '../services/storage/createRepositories';
import type { Services } from '../types/services';
import { storageProblemOccurred } from './app/slice';
import { sessionExpired } from './auth/slice';
import { createListeners } from './listeners';
import { createLiveSessions } from './live/liveSessions';
import { MeetingTasks } from './MeetingTasks';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const repositories = createRepositories(services.keyValueStore, (problem) => {
    store.dispatch(storageProblemOccurred(problem));
  });
  const api = new ApiClient(services.transport, services.tokenStore, () => {
    store.dispatch(sessionExpired());
  });
  const extra: ThunkExtra = {
    services,
    api,
    repositories,
    liveSessions: createLiveSessions(),
    tasks: new MeetingTasks(),
    search: new MeetingSearch(repositories),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse every open transcript on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners(extra)),
  });
  return store;
}
