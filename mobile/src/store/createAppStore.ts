import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Device } from '../device/Device';
import { createHttpClient } from '../services/httpClient';
import { JsonStorage } from '../services/JsonStorage';
import { ResponseCache } from '../services/ResponseCache';
import type { Services } from '../services/Services';
import { api } from './api';
import { environmentChanged } from './environmentSlice';
import { selectLanguage } from './preferencesSlice';
import { rootReducer, type RootState } from './rootReducer';
import { expireSession } from './sessionThunks';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(device: Device): AppStore {
  const http = createHttpClient(device.apiUrl, {
    getRequestContext() {
      const state = store.getState();
      return { ...state.session, language: selectLanguage(state) };
    },
    onTokenRefused: token => void store.dispatch(expireSession(token)),
    onReachabilityChange(isServerReachable) {
      if (store.getState().environment.isServerReachable === isServerReachable) return;
      store.dispatch(environmentChanged({ isServerReachable }));
    },
  });
  const storage = new JsonStorage(device.storage);
  const services: Services = {
    device,
    http,
    storage,
    responseCache: new ResponseCache(storage),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // The state holds the bearer token.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would traverse the whole question bank on every action in a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, which delays every response by that frame.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}
