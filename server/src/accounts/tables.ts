import type { Tier } from '@zagaye/contract';
import { pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { primaryId, timeColumn } from '../platform/columns';

export const users = pgTable('users', {
  id: primaryId(),
  /** Null once the account is deleted, which frees the number. */
  phone: text().unique(),
  displayName: text().notNull().default(''),
  photoUrl: text(),
  tier: smallint().$type<Tier>().notNull().default(0),
  pinHash: text(),
  pinFailCount: smallint().notNull().default(0),
  pinLockedUntil: timeColumn(),
  paymentsPausedUntil: timeColumn(),
  createdAt: timeColumn().notNull(),
  deletedAt: timeColumn(),
});
