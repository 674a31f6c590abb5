import type {
  ListenerEffectAPI,
  Reducer,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';
import type { EventName, EventPayload } from '@/services/realtime/realtime';
import type { api } from './api';
import type { connectionSlice } from './connection/slice';
import type { Extra } from './extra';
import type { savedRepliesSlice } from './persistence/saved-replies';
import type { sessionSlice } from './session/slice';

/** An area adds each of its slices to this by declaration merging, beside the slice. */
export interface RootState {
  // Tags are typed as `string` because each area adds its own.
  api: CombinedState<EndpointDefinitions, string, typeof api.reducerPath>;
  connection: ReturnType<typeof connectionSlice.reducer>;
  savedReplies: ReturnType<typeof savedRepliesSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
}

export type CacheEntry = NonNullable<RootState['api']['queries'][string]>;

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Extra, UnknownAction>;

export interface Listeners {
  /** Runs for each socket event of this name. */
  onEvent<Name extends EventName>(
    name: Name,
    effect: (
      payload: EventPayload<Name>,
      store: ListenerEffectAPI<RootState, AppDispatch, Extra>,
    ) => unknown,
  ): void;
  startListening: TypedStartListening<RootState, AppDispatch, Extra>;
}

export interface NamedSlice {
  reducerPath: string;
  reducer(...args: Parameters<Reducer>): unknown;
}

/** What an area adds to the store. */
export interface StoreArea {
  slices?: NamedSlice[];
  /** Slices that outlive a restart. They must never hold a PIN, code, BVN, NIN or token. */
  persistedSlices?: NamedSlice[];
  /** Persisted copies of server data. Each field is a record, whose entries are written separately. */
  cacheSlices?: NamedSlice[];
  /** Queries whose last reply is kept on the device, to draw before the network answers. */
  savedQueries?: { name: string }[];
  listen?(listeners: Listeners): void;
}
