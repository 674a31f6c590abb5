import type { CodeChannel, Tier } from '@zagaye/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, timeColumn } from '../platform/columns';
import { foldText } from '../platform/text-search';

export const ONE_ACCOUNT_A_NUMBER = 'one_account_a_number';

export const users = pgTable('users', {
  id: primaryId(),
  /** Null once the account is deleted, which frees the number. */
  phone: text().unique(ONE_ACCOUNT_A_NUMBER),
  displayName: text().notNull().default(''),
  foldedName: text().generatedAlwaysAs(foldText(sql`display_name`)),
  photoUrl: text(),
  email: text(),
  codeChannel: text().$type<CodeChannel>().notNull().default('sms'),
  tier: smallint().$type<Tier>().notNull().default(0),
  pinHash: text(),
  pinFailCount: smallint().notNull().default(0),
  /** A keyed hash of each wrong try that was counted, so that its re-send is not. */
  pinMisses: text().array().notNull().default([]),
  pinLockedUntil: timeColumn(),
  paymentsPausedUntil: timeColumn(),
  createdAt: timeColumn().notNull(),
  deletedAt: timeColumn(),
});

export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique(),
    /** The code was right but the PIN has not been given yet. */
    locked: boolean().notNull(),
    lastUsedAt: timeColumn().notNull(),
    /** An ended session stays, so that its device can be told why. */
    endedBy: text({
      enum: ['sign_out', 'new_device', 'account_change', 'moved_by_operator', 'deletion'],
    }),
  },
  (session) => [index().on(session.userId)],
);

export const codes = pgTable(
  'codes',
  {
    id: primaryId(),
    /** A keyed hash of the number or e-mail address that the code is counted against. */
    addressHash: text().notNull(),
    purpose: text({ enum: ['sign_in', 'change_phone', 'add_email', 'reset_pin'] }).notNull(),
    codeHash: text().notNull(),
    /** Zero once the code has been used. */
    triesLeft: smallint().notNull(),
    sentAt: timeColumn().notNull(),
  },
  (code) => [index().on(code.addressHash, code.sentAt)],
);
