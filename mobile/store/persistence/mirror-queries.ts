import { toFailure } from '@/services/api/failure';
import { isPaged } from '../pages';
import { prefillQuery } from '../prefill';
import type { AppThunk, CacheEntry, Listeners } from '../types';
import { replyForgotten, replySaved, savedReplyKey, selectSavedReply } from './saved-replies';

const firstPageOf = (data: unknown) =>
  isPaged(data) && data.pages.length > 1
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

const mirrorEntry =
  (endpointName: string, entry: CacheEntry, previousEntry?: CacheEntry): AppThunk =>
  (dispatch, getState) => {
    const key = savedReplyKey(entry);
    const saved = selectSavedReply(getState(), entry);

    if (toFailure(entry.error).code === 'not_found') {
      if (saved) dispatch(replyForgotten(key));
    } else if (entry.data === undefined) {
      if (saved) dispatch(prefillQuery(entry, saved.data));
    } else {
      const isNewReply = entry.fulfilledTimeStamp !== previousEntry?.fulfilledTimeStamp;
      const fetchedAt = isNewReply ? entry.fulfilledTimeStamp : saved?.fetchedAt;
      if (!fetchedAt || (entry.data === saved?.data && fetchedAt === saved?.fetchedAt)) return;
      dispatch(
        replySaved({ key, reply: { endpointName, data: firstPageOf(entry.data), fetchedAt } }),
      );
    }
  };

/** Saves each change to these queries, and fills one that starts empty from its saved reply. */
export function mirrorQueries({ startListening }: Listeners, endpointNames: string[]) {
  startListening({
    predicate: (_, state, before) => state.api.queries !== before.api.queries,
    effect(_, { dispatch, getState, getOriginalState }) {
      const before = getOriginalState().api.queries;
      for (const [cacheKey, entry] of Object.entries(getState().api.queries)) {
        if (entry === before[cacheKey] || !entry?.endpointName) continue;
        if (!endpointNames.includes(entry.endpointName)) continue;
        dispatch(mirrorEntry(entry.endpointName, entry, before[cacheKey]));
      }
    },
  });
}
