export type Counts = Map<string, number>;

/** Adds `amount` to the count under `key` and returns the new count. */
export function incrementCount(counts: Counts, key: string, amount = 1) {
  const count = (counts.get(key) ?? 0) + amount;
  counts.set(key, count);
  return count;
}
