import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { ledgerAccounts } from '../ledger/tables';
import { timeColumn } from '../platform/columns';

export const wallets = pgTable(
  'wallets',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => ledgerAccounts.id),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    legalName: text().notNull(),
    /** The partner's own id for the verified person. */
    personRef: text().notNull(),
    openingReference: text().notNull().unique(),
    /** Null until the partner has opened the account. */
    accountNumber: text(),
    bankName: text(),
    askAgainAt: timeColumn().notNull(),
    frozen: boolean().notNull().default(false),
  },
  (wallet) => [
    index('unopened_wallets')
      .on(wallet.askAgainAt)
      .where(sql`${wallet.accountNumber} is null`),
  ],
);

/** Deleted accounts whose wallet went on to a new one, so that money owed to them still finds it. */
export const formerOwners = pgTable('former_wallet_owners', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  accountId: uuid()
    .notNull()
    .references(() => wallets.accountId),
});
