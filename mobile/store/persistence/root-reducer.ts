import { combineReducers, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, createTransform, persistReducer, type Storage } from 'redux-persist';
import { api } from '../api';
import { connectionSlice } from '../connection/slice';
import { sessionEnded, sessionOpened, sessionSlice } from '../session/slice';
import type { RootState, StoreArea } from '../types';
import { withinBudget } from './budget';
import { savedRepliesSlice } from './saved-replies';
import { REPLIES_VERSION, sliceMigrations, SLICES_VERSION } from './versions';

export const SLICES_KEY = 'zagaye.slices';
const REPLIES_KEY = 'zagaye.replies';
const REPLIES_WRITE_EVERY_MS = 500;

const changesAccount = isAnyOf(sessionOpened, sessionEnded);

const perAccount =
  (reducer: Reducer): Reducer =>
  (state, action) =>
    reducer(changesAccount(action) ? undefined : state, action);

/** RTK Query's own state is never persisted: it holds the reply to every call, the token too. */
export function createRootReducer(areas: StoreArea[], storage: Storage) {
  // With a time-out, a slow phone would start empty and then overwrite what it had stored.
  const disk = { storage, keyPrefix: '', timeout: 0 };
  const persisted = [sessionSlice, ...areas.flatMap((area) => area.persistedSlices ?? [])];
  const slices = [...persisted, ...areas.flatMap((area) => area.slices ?? [])];

  const reducer: Reducer = combineReducers({
    ...Object.fromEntries(slices.map((slice) => [slice.reducerPath, perAccount(slice.reducer)])),
    api: api.reducer,
    connection: connectionSlice.reducer,
    savedReplies: persistReducer(
      {
        ...disk,
        key: REPLIES_KEY,
        version: REPLIES_VERSION,
        migrate: async (stored, version) =>
          stored?._persist.version === version ? stored : undefined,
        throttle: REPLIES_WRITE_EVERY_MS,
        transforms: [createTransform(withinBudget, null, { whitelist: ['byKey'] })],
      },
      perAccount(savedRepliesSlice.reducer),
    ),
  });

  return persistReducer<RootState>(
    {
      ...disk,
      key: SLICES_KEY,
      version: SLICES_VERSION,
      migrate: createMigrate(sliceMigrations),
      whitelist: persisted.map((slice) => slice.reducerPath),
    },
    reducer,
  );
}
