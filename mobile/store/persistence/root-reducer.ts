import { combineReducers, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  createTransform,
  persistReducer,
  type PersistConfig,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import { api } from '../api';
import { connectionSlice } from '../connection/slice';
import { sessionEnded, sessionOpened, sessionSlice } from '../session/slice';
import type { NamedSlice, RootState, StoreArea } from '../types';
import { withinBudget } from './budget';
import { createEntryStorage } from './entry-storage';
import { savedRepliesSlice } from './saved-replies';
import { CACHE_VERSION, sliceMigrations, SLICES_VERSION } from './versions';

export const SLICES_KEY = 'zagaye.slices';
const REPLIES_WRITE_INTERVAL_MS = 500;

const changesAccount = isAnyOf(sessionOpened, sessionEnded);

const perAccount =
  (reducer: Reducer): Reducer =>
  (state, action) =>
    reducer(changesAccount(action) ? undefined : state, action);

// With a timeout, a slow phone would start empty and then overwrite what it had stored.
const PERSIST_DEFAULTS = { keyPrefix: '', timeout: 0 };

/** Persists a copy of server data, which is dropped instead of migrated. */
function persistCache(
  { reducerPath, reducer }: NamedSlice,
  options?: Pick<PersistConfig<unknown>, 'throttle' | 'transforms'>,
) {
  const config = {
    ...PERSIST_DEFAULTS,
    key: `zagaye.${reducerPath}`,
    storage: createEntryStorage(),
    serialize: false,
    deserialize: false,
    version: CACHE_VERSION,
    migrate: async (stored: PersistedState) =>
      stored?._persist?.version === CACHE_VERSION ? stored : undefined,
    ...options,
  };
  return persistReducer(config, perAccount(reducer));
}

/** RTK Query's own state is never persisted: it holds the reply to every call, the token too. */
export function createRootReducer(areas: StoreArea[], storage: Storage) {
  const persistedSlices = [sessionSlice, ...areas.flatMap((area) => area.persistedSlices ?? [])];
  const slices = [...persistedSlices, ...areas.flatMap((area) => area.slices ?? [])];
  const cacheSlices = areas.flatMap((area) => area.cacheSlices ?? []);

  const reducer: Reducer = combineReducers({
    ...Object.fromEntries(slices.map((slice) => [slice.reducerPath, perAccount(slice.reducer)])),
    ...Object.fromEntries(cacheSlices.map((slice) => [slice.reducerPath, persistCache(slice)])),
    api: api.reducer,
    connection: connectionSlice.reducer,
    savedReplies: persistCache(savedRepliesSlice, {
      throttle: REPLIES_WRITE_INTERVAL_MS,
      transforms: [createTransform(withinBudget, null, { whitelist: ['byKey'] })],
    }),
  });

  return persistReducer<RootState>(
    {
      ...PERSIST_DEFAULTS,
      key: SLICES_KEY,
      storage,
      version: SLICES_VERSION,
      migrate: createMigrate(sliceMigrations),
      whitelist: persistedSlices.map((slice) => slice.reducerPath),
    },
    reducer,
  );
}
