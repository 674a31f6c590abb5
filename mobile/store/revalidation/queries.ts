import { canRevalidate, routes, SECOND_MS, type Routes } from '@zagaye/contract';
import { api, FRESH_SECONDS } from '../api';
import { isPaged } from '../pages';
import type { AppThunk, CacheEntry, RootState } from '../types';
import type { CachedResource } from './revalidate';

// RTK Query copies its subscriptions to the state every 500 ms.
const SUBSCRIPTION_LAG_MS = 2 * SECOND_MS;

/** An endpoint that is not named after its route has no replies to check. */
function listReplies({ endpointName = '', originalArgs, data, error }: CacheEntry) {
  const route = (routes as Routes)[endpointName];
  if (!route || !canRevalidate(route) || error || data === undefined) return [];

  const { path } = route;
  const input = originalArgs as Record<string, unknown> | undefined;
  if (!isPaged(data)) return [{ path, input, data }];
  return data.pages.map((page, index) => ({
    path,
    input: { ...input, cursor: data.pageParams[index] ?? undefined },
    data: page,
  }));
}

// The casts are needed because the base API's types know none of the endpoints that areas inject.

export const waitForQuery =
  ({ endpointName, originalArgs }: CacheEntry): AppThunk<Promise<unknown>> =>
  async (dispatch) =>
    dispatch(api.util.getRunningQueryThunk(endpointName as never, originalArgs as never));

export const refetchQuery =
  (entry: CacheEntry): AppThunk<Promise<void>> =>
  async (dispatch) => {
    // A request in flight, such as one for the next page, would absorb the refetch.
    await dispatch(waitForQuery(entry));
    dispatch(
      api.util.prefetch(entry.endpointName as never, entry.originalArgs as never, { force: true }),
    );
  };

export const toQueryResource = (entry: CacheEntry): CachedResource => ({
  replies: listReplies(entry),
  refetch: refetchQuery(entry),
});

/** The `[cacheKey, entry]` of each query that is mounted, or too recent to be refetched on mount. */
export function selectActiveQueries({ api: { queries, subscriptions } }: RootState) {
  const freshSince = Date.now() - FRESH_SECONDS * SECOND_MS - SUBSCRIPTION_LAG_MS;
  return Object.entries(queries as Record<string, CacheEntry>).filter(
    ([cacheKey, { startedTimeStamp = 0, fulfilledTimeStamp = 0 }]) =>
      Object.keys(subscriptions[cacheKey] ?? {}).length > 0 ||
      Math.max(startedTimeStamp, fulfilledTimeStamp) > freshSince,
  );
}
