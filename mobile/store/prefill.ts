import type { Action } from '@reduxjs/toolkit';
import { api } from './api';
import type { Pages } from './endpoints';
import { itemsOf } from './pages';
import type { CacheEntry, Listeners } from './types';

interface PendingAction extends Action {
  meta: { arg: { queryCacheKey: string; originalArgs: { id: string } } };
}

/** Gives `entry` data to draw while its request is in flight. */
export const prefillQuery = ({ endpointName, originalArgs }: CacheEntry, data: unknown) =>
  // The base API's types know none of the endpoints that areas inject.
  api.util.patchQueryData(endpointName as never, originalArgs as never, [
    { op: 'replace', path: [], value: data },
  ]);

/** Prefills `detailEndpoint` with the item of the same id from a cached page of `listEndpoint`. */
export function prefillFromList(
  startListening: Listeners['startListening'],
  detailEndpoint: { matchPending(action: unknown): action is PendingAction },
  listEndpoint: { name: string },
) {
  startListening({
    matcher: detailEndpoint.matchPending,
    effect({ meta: { arg } }, { dispatch, getState }) {
      const { queries } = getState().api;
      const entry = queries[arg.queryCacheKey];
      if (!entry || entry.data !== undefined) return;
      const item = Object.values(queries)
        .filter((list) => list?.endpointName === listEndpoint.name)
        .flatMap((list) => itemsOf(list?.data as Pages<{ id: string }> | undefined))
        .find(({ id }) => id === arg.originalArgs.id);
      if (item) dispatch(prefillQuery(entry, item));
    },
  });
}
