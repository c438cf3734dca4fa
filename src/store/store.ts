import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'es-toolkit';

import type { Services } from '@/src/services/services';
import { accountSlice } from '@/src/store/account/accountSlice';
import { deviceSlice } from '@/src/store/deviceSlice';
import { progressSlice } from '@/src/store/progress/progressSlice';
import { studySlice } from '@/src/store/progress/studySlice';
import { syncSlice } from '@/src/store/sync/syncSlice';

const rootReducer = combineSlices(accountSlice, deviceSlice, progressSlice, studySlice, syncSlice);

/** `syncMutex` lets one sync run at a time. */
export type ThunkExtra = Services & { syncMutex: Mutex };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = ReturnType<typeof createStore>;

export function createStore(services: Services, preloadedState?: Partial<RootState>) {
  const extraArgument: ThunkExtra = { ...services, syncMutex: new Mutex() };
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks would traverse thousands of records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
