import type { SavedReplies, SavedReply } from './saved-replies';

// At three bytes a character this is still under half of the 6 MB that Android allows in all.
const BUDGET_CHARACTERS = 800_000;

const sizes = new WeakMap<SavedReply, number>();

function sizeOf(reply: SavedReply): number {
  const size = sizes.get(reply) ?? JSON.stringify(reply).length;
  sizes.set(reply, size);
  return size;
}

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
      return { key, reply, rank, size: key.length + sizeOf(reply) };
    })
    .sort((a, b) => a.rank - b.rank || a.size - b.size);

  const kept: SavedReplies = {};
  let room = BUDGET_CHARACTERS;
  for (const { key, reply, size } of ranked) {
    if (size > room) continue;
    kept[key] = reply;
    room -= size;
  }
  return kept;
}
