import { weakMapMemoize } from '@reduxjs/toolkit';
import type { SavedReplies } from './saved-replies';

// At three bytes a character this is still under half of the 6 MB that Android allows in all.
const BUDGET_CHARACTERS = 800_000;

export const getJsonLength = weakMapMemoize((value: object) => JSON.stringify(value).length);

/**
 * Keeps what fits, taking the newest reply of every endpoint before the second newest of any, so
 * that no number of chats can push the wallet out.
 */
export function withinBudget(replies: SavedReplies): SavedReplies {
  const counts = new Map<string, number>();
  const ranked = Object.entries(replies)
    .sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt)
    .map(([key, reply]) => {
      const rank = counts.get(reply.endpointName) ?? 0;
      counts.set(reply.endpointName, rank + 1);
      return { key, reply, rank, size: key.length + getJsonLength(reply) };
    })
    .sort((a, b) => a.rank - b.rank || a.size - b.size);

  const kept: SavedReplies = {};
  let remainingCharacters = BUDGET_CHARACTERS;
  for (const { key, reply, size } of ranked) {
    if (size > remainingCharacters) continue;
    kept[key] = reply;
    remainingCharacters -= size;
  }
  return kept;
}
