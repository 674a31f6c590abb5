import {
  after,
  type CheckedInput,
  DAY_MS,
  type profileRoutes,
  type ReportSubject,
} from '@zagaye/contract';
import { and, desc, eq, exists, lte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { findPerson } from '../accounts/people';
import { users } from '../accounts/tables';
import { members, messages } from '../chat/tables';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { notFound, Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import { shops } from '../shops/tables';
import { reports } from './tables';

const REPORTS: Allowance = {
  name: 'reports',
  points: 20,
  per: 'day',
  message: 'You can send 20 reports a day. Try again tomorrow.',
};

// Long enough to investigate, so that deleting an account does not destroy the evidence of a scam.
const RETENTION_AFTER_DELETION_MS = 90 * DAY_MS;

/** Finds a subject only if the reporter may see it. */
type FindSubject = (
  ctx: Context,
  id: string,
  reporterId: string,
) => Promise<{ accusedId: string | null; evidence: string } | undefined>;

const FIND_SUBJECT: Record<ReportSubject['kind'], FindSubject> = {
  async user(ctx, id) {
    const person = await findPerson(ctx, id);
    return person && { accusedId: person.id, evidence: person.displayName };
  },
  async message(ctx, id, reporterId) {
    const [message] = await ctx.db
      .select({ senderId: messages.senderId, kind: messages.kind, body: messages.body })
      .from(messages)
      .innerJoin(members, eq(members.conversationId, messages.conversationId))
      .where(and(eq(messages.id, id), eq(members.userId, reporterId)));
    return message && { accusedId: message.senderId, evidence: message.body ?? message.kind };
  },
  async shop(ctx, id) {
    const [shop] = await ctx.db
      .select({ accusedId: shops.ownerId, evidence: shops.name })
      .from(shops)
      .where(and(eq(shops.id, id), eq(shops.active, true)));
    return shop;
  },
};

/** The same report sent again replaces its details, so a re-send makes no second one. */
export async function fileReport(
  ctx: Context,
  reporterId: string,
  { subject, reason, details = '' }: CheckedInput<typeof profileRoutes.report>,
) {
  const found = await FIND_SUBJECT[subject.kind](ctx, subject.id, reporterId);
  if (!found?.accusedId) throw notFound(subject.kind);
  if (found.accusedId === reporterId) {
    throw new Refusal('invalid_input', "You can't report yourself.");
  }

  await spendAllowance(ctx, REPORTS, reporterId);
  await ctx.db
    .insert(reports)
    .values({
      reporterId,
      kind: subject.kind,
      subjectId: subject.id,
      accusedId: found.accusedId,
      evidence: found.evidence,
      reason,
      details,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoUpdate({
      target: [reports.reporterId, reports.subjectId, reports.reason],
      set: { details },
    });
}

/** For an operator: newest first. */
export async function listReports(
  ctx: Context,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const reporter = alias(users, 'reporter');
  const accused = alias(users, 'accused');
  const rows = await ctx.db
    .select({ report: reports, reporterPhone: reporter.phone, accusedPhone: accused.phone })
    .from(reports)
    .innerJoin(reporter, eq(reporter.id, reports.reporterId))
    .innerJoin(accused, eq(accused.id, reports.accusedId))
    .where(olderThan(reports.serial, cursor))
    .orderBy(desc(reports.serial))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ report }) => report.serial,
    ({ report, ...phones }) => ({ ...report, ...phones }),
  );
}

export const dropExpiredReports: Sweep = {
  name: 'drop_expired_reports',
  schedule: '30 2 * * *',
  async run(ctx) {
    const cutoff = after(ctx.clock.now(), -RETENTION_AFTER_DELETION_MS);
    const deletedAccused = ctx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, reports.accusedId), lte(users.deletedAt, cutoff)));
    return (await ctx.db.delete(reports).where(exists(deletedAccused))).rowCount ?? 0;
  },
};
