import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';

export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    id: primaryId(),
    kind: text({ enum: ['wallet', 'pot', 'platform', 'outside'] }).notNull(),
    /** The account that mirrors this one at the partner, once it is open. */
    partnerRef: text().unique(),
    /** The sum of the account's postings, which is also the partner's figure. */
    netKobo: koboColumn().notNull().default(0),
    /** Set aside for transfers that are not final yet. */
    reservedKobo: koboColumn().notNull().default(0),
    /** The part of a forced debit that the account could not cover. */
    receivableKobo: koboColumn().notNull().default(0),
  },
  (account) => [
    check(
      'no_overdraft',
      sql`${account.netKobo} - ${account.reservedKobo} + ${account.receivableKobo} >= 0`,
    ),
    check(
      'no_negative_claims',
      sql`${account.reservedKobo} >= 0 and ${account.receivableKobo} >= 0`,
    ),
  ],
);

/** Pots that the partner was asked to open. A row is deleted after its pot has been linked. */
export const potOpenings = pgTable(
  'pot_openings',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => ledgerAccounts.id),
    name: text().notNull(),
    retryAt: timeColumn().notNull(),
  },
  (opening) => [index().on(opening.retryAt)],
);

/** A row is a debit and its equal credit, so none can be unbalanced. A trigger forbids changes. */
export const postings = pgTable(
  'postings',
  {
    serial: serialColumn().primaryKey(),
    /** The transfer at the partner that it mirrors. */
    reference: text().notNull(),
    reversal: boolean().notNull(),
    fromAccountId: uuid()
      .notNull()
      .references(() => ledgerAccounts.id),
    toAccountId: uuid()
      .notNull()
      .references(() => ledgerAccounts.id),
    amountKobo: koboColumn().notNull(),
    postedAt: timeColumn().notNull(),
  },
  (posting) => [
    unique('posted_once').on(posting.reference, posting.reversal),
    check('no_negative_posting', sql`${posting.amountKobo} >= 0`),
    index().on(posting.fromAccountId),
    index().on(posting.toAccountId),
  ],
);
