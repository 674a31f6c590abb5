import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { primaryId, timeColumn } from '../platform/columns';

export const uploads = pgTable(
  'uploads',
  {
    id: primaryId(),
    /** Null once the owner's account is deleted: nobody is served it, and a sweep erases it. */
    ownerId: uuid().references(() => users.id),
    kind: text().$type<'photo' | 'voice'>().notNull(),
    contentType: text().notNull(),
    size: integer().notNull(),
    thumbnailSize: integer(),
    iconSize: integer(),
    durationSec: integer(),
    /** Shown on an item, a room or a profile, so anyone signed in may fetch it. */
    published: boolean().notNull().default(false),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index('uploads_by_owner').on(table.ownerId)],
);
