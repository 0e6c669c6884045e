import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type PersistConfig} from 'redux-persist';
import type {Services} from 'services/Services';
import {playPurged} from './plays/playsSlice';
import {rootReducer, type RootState} from './rootReducer';
import {PERSISTED_SLICES, type PersistedState} from './storage/persistedState';
import {RowStorage} from './storage/RowStorage';

export interface ThunkDependencies {
  services: Services;
  rowStorage: RowStorage;
  /** Hands the latest state to `rowStorage` without waiting for redux-persist's timer. */
  flushPersistor: () => Promise<unknown>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/**
 * redux-persist's defaults put all state in one row, and overwrite it with the initial state after
 * a failed or slow read. This engine gives it state that is already loaded and writes changed rows.
 */
function createPersistConfig(
  rowStorage: RowStorage,
  loadedState: PersistedState,
): PersistConfig<RootState> & {deserialize: false} {
  let savedState = loadedState;
  return {
    key: 'root',
    whitelist: [...PERSISTED_SLICES],
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: () => Promise.resolve(loadedState),
      setItem: (_key: string, state: PersistedState) => {
        rowStorage.saveChanges(savedState, state);
        // redux-persist mutates `state` for its next write.
        savedState = {...state};
        return Promise.resolve();
      },
      removeItem: () =>
        Promise.reject(
          new Error('Purging the persisted state is not supported.'),
        ),
    },
  };
}

/** Reads storage first and rejects if that fails, so no store exists that could overwrite it. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const rowStorage = new RowStorage(services.keyValueStore);
  const loadedState = await rowStorage.loadState();
  const extraArgument: ThunkDependencies = {
    services,
    rowStorage,
    flushPersistor: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: persistReducer(
      createPersistConfig(rowStorage, loadedState),
      rootReducer,
    ),
    // Both development checks walk the whole state on every action, which a large playbook makes slow.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const {promise: rehydration, resolve: onRehydrated} =
    Promise.withResolvers<void>();
  const persistor = persistStore(store, null, onRehydrated);
  await rehydration;

  // The undo window of a delete ends with the process.
  Object.values(loadedState.plays.summaries)
    .filter(summary => summary.deleted)
    .forEach(summary => store.dispatch(playPurged(summary.id)));
  return store;
}
