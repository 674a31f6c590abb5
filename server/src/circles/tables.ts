import type { CellMark, Circle, CircleRound } from '@zagaye/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { ledgerAccounts } from '../ledger/tables';
import { payments } from '../payments/tables';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** Its row is the lock for everything in the circle. */
export const circles = pgTable(
  'circles',
  {
    id: primaryId(),
    serial: serialColumn(),
    organiserId: userId(),
    clientId: uuid(),
    conversationId: uuid().notNull(),
    name: text().notNull(),
    amountKobo: koboColumn().notNull(),
    frequency: text().$type<Circle['frequency']>().notNull(),
    startDate: date().notNull(),
    state: text().$type<Circle['state']>().notNull().default('forming'),
    currentRound: integer().notNull().default(1),
    memberCount: integer().notNull(),
    termsVersion: integer().notNull().default(1),
    version: integer().notNull().default(0),
    createdAt: timeColumn().notNull(),
  },
  (circle) => [unique('circle_created_once').on(circle.organiserId, circle.clientId)],
);
export type CircleRow = typeof circles.$inferSelect;

const circleId = () =>
  uuid()
    .notNull()
    .references(() => circles.id);

export const circleMembers = pgTable(
  'circle_members',
  {
    circleId: circleId(),
    userId: userId(),
    position: integer().notNull(),
    accepted: boolean().notNull(),
  },
  (member) => [
    primaryKey({ columns: [member.userId, member.circleId] }),
    unique('one_member_a_turn').on(member.circleId, member.position),
  ],
);

/** Made when the circle starts running. */
export const circleRounds = pgTable(
  'circle_rounds',
  {
    circleId: circleId(),
    round: integer().notNull(),
    dueDate: date().notNull(),
    collectorId: userId(),
    potId: uuid()
      .notNull()
      .references(() => ledgerAccounts.id),
    release: text().$type<NonNullable<CircleRound['release']>>(),
    releasedAt: timeColumn(),
    /** Null once it is released or cancelled. */
    autoReleaseOn: date(),
    /** Null once its last reminder has gone out. */
    remindOn: date(),
    /** Set while the pot is too short for a refund, until the correction that refills it lands. */
    retryAt: timeColumn(),
  },
  (round) => [
    primaryKey({ columns: [round.circleId, round.round] }),
    index('rounds_to_release')
      .on(round.autoReleaseOn)
      .where(sql`${round.autoReleaseOn} is not null`),
    index('pots_to_retry')
      .on(round.retryAt)
      .where(sql`${round.retryAt} is not null`),
    index('rounds_to_remind')
      .on(round.remindOn)
      .where(sql`${round.remindOn} is not null`),
  ],
);
export type RoundRow = typeof circleRounds.$inferSelect;

/** A cell of the grid. Whether an unpaid one is late follows from its date and the clock. */
export const contributions = pgTable(
  'contributions',
  {
    circleId: circleId(),
    round: integer().notNull(),
    userId: userId(),
    /** Its live payment, which is in flight until `paidAt` is set. */
    paymentId: uuid().references(() => payments.id),
    /** When the member confirmed it, so that a slow bank never makes her late. */
    paidAt: timeColumn(),
    mark: text().$type<CellMark>(),
  },
  (cell) => [
    primaryKey({ columns: [cell.circleId, cell.round, cell.userId] }),
    check('paid_by_a_payment', sql`${cell.paidAt} is null or ${cell.paymentId} is not null`),
    index('unpaid_cells')
      .on(cell.userId, cell.circleId, cell.round)
      .where(sql`${cell.paidAt} is null`),
  ],
);
export type CellRow = typeof contributions.$inferSelect;

/** Every payment out of a pot: a payout to the collector, or a refund. */
export const circlePayouts = pgTable(
  'circle_payouts',
  {
    paymentId: uuid()
      .primaryKey()
      .references(() => payments.id),
    circleId: circleId(),
    round: integer().notNull(),
    /** The partner has refused it at least once. */
    delayed: boolean().notNull().default(false),
  },
  (payout) => [index().on(payout.circleId, payout.round)],
);
