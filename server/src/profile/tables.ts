import type { ReportReason, ReportSubject } from '@zagaye/contract';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { serialColumn, timeColumn } from '../platform/columns';

const userColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** Who a user proved to be. Of a BVN or NIN, only a keyed hash and the last four digits are kept. */
export const identities = pgTable('identities', {
  userId: userColumn().primaryKey(),
  legalName: text().notNull(),
  personRef: text().notNull().unique(),
  birthHash: text().notNull(),
  bvnHash: text().notNull().unique(),
  bvnLastFour: text().notNull(),
  ninHash: text().unique(),
  ninLastFour: text(),
  /** The account was deleted. The row only leads this BVN's next account to the frozen wallet. */
  released: boolean().notNull().default(false),
});

/** A question put to the registry that has not raised a tier, or not yet. */
export const identityChecks = pgTable(
  'identity_checks',
  {
    reference: text().primaryKey(),
    userId: userColumn(),
    kind: text({ enum: ['bvn', 'nin'] }).notNull(),
    numberHash: text().notNull(),
    lastFour: text().notNull(),
    birthHash: text().notNull(),
    /** Set on a match. A NIN that matches first waits here for its BVN. */
    personRef: text(),
    /** Why it failed, fit to show. */
    problem: text(),
    /** When to ask the registry again. Null once it has answered. */
    askAgainAt: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (check) => [
    index().on(check.userId),
    index().on(check.askAgainAt).where(isNotNull(check.askAgainAt)),
  ],
);

export type IdentityCheck = typeof identityChecks.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    serial: serialColumn().primaryKey(),
    reporterId: userColumn(),
    kind: text().$type<ReportSubject['kind']>().notNull(),
    subjectId: uuid().notNull(),
    /** The user, the message's sender or the shop's owner. */
    accusedId: userColumn(),
    /** The subject as the reporter saw it, since its author can change it afterwards. */
    evidence: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull(),
    createdAt: timeColumn().notNull(),
  },
  (report) => [unique('reported_once').on(report.reporterId, report.subjectId, report.reason)],
);
