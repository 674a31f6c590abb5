import type { RoomCategory, RoomStanding } from '@zagaye/contract';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { payments } from '../payments/tables';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';
import { wordsColumn } from '../shops/word-search';

export const ROOM_CREATED_ONCE = 'room_created_once';

export const rooms = pgTable(
  'rooms',
  {
    id: primaryId(),
    serial: serialColumn(),
    conversationId: uuid().notNull().unique(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid(),
    name: text().notNull(),
    description: text().notNull().default(''),
    /** Of the name and the description. */
    words: wordsColumn().notNull(),
    category: text().$type<RoomCategory>().notNull(),
    feeKobo: koboColumn().notNull(),
    photoUrl: text(),
    /** Zero once the last member has deleted her account, which closes the room. */
    memberCount: integer().notNull(),
  },
  (room) => [
    unique(ROOM_CREATED_ONCE).on(room.ownerId, room.clientId),
    index().on(room.serial),
    index().on(room.category, room.serial),
    index().using('gin', room.words),
  ],
);
export type RoomRow = typeof rooms.$inferSelect;

/** A person's place in a room: a member, paying to be one, or removed. Leaving deletes it. */
export const seats = pgTable(
  'room_seats',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    serial: serialColumn(),
    standing: text().$type<RoomStanding>().notNull(),
    joinedAt: timeColumn().notNull(),
    paymentId: uuid().references(() => payments.id),
  },
  (seat) => [
    primaryKey({ columns: [seat.roomId, seat.userId] }),
    index().on(seat.roomId, seat.serial),
    index().on(seat.roomId, seat.standing, seat.serial),
    index().on(seat.userId, seat.serial),
  ],
);
export type Seat = typeof seats.$inferSelect;
