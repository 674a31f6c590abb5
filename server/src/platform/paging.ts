import type { Page } from '@zagaye/contract';
import { type Column, lt } from 'drizzle-orm';
import { z } from 'zod';
import { Refusal } from './refusal';

/** The key inside a cursor, or undefined for the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', 'That page is not valid. Reload the list.', {
      field: 'cursor',
    });
  }
}

const serialKey = z.int().nonnegative();

/** The condition for the next page of a list ordered by a `serialColumn`, newest first. */
export function olderThan(serial: Column, cursor: string | undefined) {
  const key = readCursor(cursor, serialKey);
  return key === undefined ? undefined : lt(serial, key);
}

/** Ask for `limit + 1` rows: the extra one only tells that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
