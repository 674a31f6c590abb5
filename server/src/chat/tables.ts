import type { Conversation, Message } from '@zagaye/contract';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { uploads } from '../media/tables';
import { primaryId, serialColumn, timeColumn } from '../platform/columns';

export const GROUP_CLIENT_ID_INDEX = 'conversations_by_client_id';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    type: text().$type<Conversation['type']>().notNull(),
    title: text(),
    photoUrl: text(),
    /** The two people of a direct chat, the lower id first. */
    firstUserId: uuid().references(() => users.id),
    secondUserId: uuid().references(() => users.id),
    adminId: uuid().references(() => users.id),
    circleId: uuid(),
    roomId: uuid(),
    memberCount: integer().notNull().default(0),
    // Every message rewrites these two. Left out of all indexes, that stays a cheap in-page update.
    lastSeq: integer().notNull().default(0),
    activeAt: timeColumn().notNull(),
    historyVersion: integer().notNull().default(0),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    /** The idempotency key of the request that created a group. */
    clientId: uuid(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('conversations_pair').on(table.firstUserId, table.secondUserId),
    uniqueIndex(GROUP_CLIENT_ID_INDEX).on(table.createdBy, table.clientId),
  ],
);

export const members = pgTable(
  'conversation_members',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    serial: serialColumn(),
    readSeq: integer().notNull().default(0),
    /** Her own messages past the marker, so that the unread count is a subtraction. */
    sentSinceRead: integer().notNull().default(0),
    listedWhileEmpty: boolean().notNull().default(true),
    /**
     * The UTC date of a direct chat's last message, so its index entry changes once a day at most.
     * Groups and rooms keep the default, because a message must not update every member.
     */
    activeOn: date().notNull().default('infinity'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.conversationId] }),
    index('conversation_members_by_conversation').on(table.conversationId, table.serial),
    index('conversation_members_by_activity').on(table.userId, table.activeOn),
  ],
);

export const ONE_PER_CLIENT_ID = 'messages_one_per_client_id';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    // Neither users nor conversations are ever deleted, and a foreign key would lock the sender's
    // row for each message.
    conversationId: uuid().notNull(),
    senderId: uuid(),
    seq: integer().notNull(),
    clientId: uuid(),
    kind: text().$type<Message['kind']>().notNull(),
    body: text(),
    uploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    durationSec: integer(),
    refId: uuid(),
    sentAt: timeColumn().notNull(),
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.conversationId, table.seq),
    uniqueIndex(ONE_PER_CLIENT_ID).on(table.senderId, table.clientId),
    index('messages_by_ref').on(table.refId).where(isNotNull(table.refId)),
    index('messages_by_upload').on(table.uploadId).where(isNotNull(table.uploadId)),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    serial: serialColumn(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);
