import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from '@/services/api/api-client';
import { toFailure, type Failure } from '@/services/api/failure';
import type { Extra } from './extra';
import { sessionEnded } from './session/slice';

export type BaseQuery = BaseQueryFn<(client: ApiClient) => Promise<unknown>, unknown, Failure>;

const baseQuery: BaseQuery = async (ask, { dispatch, extra }) => {
  const { api: client, tokens, connectivity } = extra as Extra;
  const token = tokens.current();
  try {
    const data = await ask(client);
    // A reply that outlived its session must not reach the next account's store.
    if (token && token !== tokens.current()) {
      return { error: { code: 'unauthenticated', message: 'Sign in to continue.' } };
    }
    return { data: data ?? null };
  } catch (thrown) {
    const error = toFailure(thrown);
    if (error.code === 'offline' || error.code === 'timeout') connectivity.recheck();
    if (error.code === 'unauthenticated' && token && token === tokens.current()) {
      dispatch(sessionEnded(error.message));
    }
    return { error };
  }
};

/** A screen that mounts reuses a reply younger than this. */
export const FRESH_SECONDS = 30;

/** The cache of server data. Each area injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Me', 'Wallet'],
  // The default waits for every call in flight, so one slow call would hold all news back.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: FRESH_SECONDS,
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});
