import { selectChatListResource } from '../chats/sync';
import { appForegrounded, onlineChanged } from '../connection/slice';
import { repliesConfirmed, savedReplyKey } from '../persistence/saved-replies';
import { selectSessionStatus } from '../session';
import type { AppThunk, CacheEntry, StoreArea } from '../types';
import { refetchQuery, selectActiveQueries, toQueryResource, waitForQuery } from './queries';
import { revalidateResources, type CachedResource } from './revalidate';

const revalidateQueries =
  (entries: CacheEntry[], otherResources: CachedResource[] = []): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const confirmedAt = Date.now();
    const resources = entries.map(toQueryResource);
    const current = await dispatch(revalidateResources([...resources, ...otherResources]));
    const keys = entries.filter((_, index) => current.has(resources[index]!)).map(savedReplyKey);
    dispatch(repliesConfirmed({ keys, confirmedAt }));
  };

/** Brings the cache up to date with any events that the app missed. */
const revalidateCache = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const settledEntries: CacheEntry[] = [];
  for (const [cacheKey, entry] of selectActiveQueries(state)) {
    if (entry.status !== 'pending') {
      settledEntries.push(entry);
      continue;
    }
    // The server may have built this reply before the missed event.
    void dispatch(waitForQuery(entry)).then(() => {
      const settledEntry = getState().api.queries[cacheKey];
      return settledEntry && dispatch(revalidateQueries([settledEntry]));
    });
  }
  const chatList = selectSessionStatus(state) === 'signedIn' ? [selectChatListResource(state)] : [];
  void dispatch(revalidateQueries(settledEntries, chatList));
};

export const revalidationStore: StoreArea = {
  listen({ onEvent, startListening }) {
    onEvent('chat:ready', (_, { dispatch }) => dispatch(revalidateCache()));
    startListening({
      actionCreator: appForegrounded,
      effect: (_, { dispatch }) => dispatch(revalidateCache()),
    });
    // A failed query need not wait for the socket, which takes more round trips to connect.
    startListening({
      predicate: (action) => onlineChanged.match(action) && action.payload,
      effect(_, { dispatch, getState }) {
        for (const [, entry] of selectActiveQueries(getState())) {
          if (entry.status === 'rejected') void dispatch(refetchQuery(entry));
        }
      },
    });
  },
};
