import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** Whose legal name each user has already been shown. */
export const knownRecipients = pgTable(
  'known_recipients',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    recipientKey: text().notNull(),
  },
  (known) => [primaryKey({ columns: [known.userId, known.recipientKey] })],
);
