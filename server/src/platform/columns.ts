import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Exact in a JavaScript number up to ₦90 trillion. */
export const koboColumn = () => bigint({ mode: 'number' });

/** It has no default: the time comes from the clock that was handed in. */
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Counts up as rows are added: the key that a newest-first list pages by. */
export const serialColumn = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();
