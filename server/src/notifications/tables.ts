import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { primaryId, serialColumn, timeColumn } from '../platform/columns';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    serial: serialColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    /** A user gets one notice for each key, however often its cause is met. */
    onceKey: text(),
    read: boolean().notNull().default(false),
    createdAt: timeColumn().notNull(),
  },
  (notice) => [
    unique('noticed_once').on(notice.userId, notice.onceKey),
    index().on(notice.userId, notice.serial),
    index('unread_notices')
      .on(notice.userId)
      .where(sql`not ${notice.read}`),
  ],
);
