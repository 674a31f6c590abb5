import { type CircleSummary, type Page, takesContributions } from '@zagaye/contract';
import { and, count, desc, eq, exists, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import { given } from './access';
import { presentHead } from './grid';
import { circleMembers, circles, contributions } from './tables';
import { selectTally } from './tally';

const me = alias(circleMembers, 'me');
const turn = alias(circleMembers, 'turn');
const organiser = alias(users, 'organiser');
const collector = alias(users, 'collector');

const selectOldestUnpaid = (db: Context['db']) =>
  db
    .select({ round: contributions.round, paymentId: contributions.paymentId })
    .from(contributions)
    .where(
      and(
        eq(contributions.userId, given.userId),
        eq(contributions.circleId, circles.id),
        isNull(contributions.paidAt),
      ),
    )
    .orderBy(contributions.round)
    .limit(1);

/** Selects one page of the user's memberships, so that details are joined for that page only. */
function selectMemberships(db: Context['db']) {
  const open = sql<boolean>`(${circles.state} in ('forming', 'running')
    or ${circles.state} = 'finished' and ${exists(selectOldestUnpaid(db))})`;

  return db
    .select({
      circleId: me.circleId,
      position: me.position,
      accepted: me.accepted,
      open: open.as('is_open'),
    })
    .from(me)
    .innerJoin(circles, eq(circles.id, me.circleId))
    .where(
      and(
        eq(me.userId, given.userId),
        sql`(${open}, ${circles.serial}) < (${sql.placeholder('open')}, ${sql.placeholder('serial')})`,
      ),
    )
    .orderBy(desc(open), desc(circles.serial))
    .limit(sql.placeholder('rows'))
    .as('mine');
}

const selectPage = statement((db) => {
  const mine = selectMemberships(db);
  const unpaid = selectOldestUnpaid(db).as('unpaid');
  const tally = selectTally(db, { circleId: circles.id, round: circles.currentRound }).as('tally');
  const accepted = db
    .select({ count: count().as('accepted_count') })
    .from(circleMembers)
    .where(and(eq(circleMembers.circleId, circles.id), eq(circleMembers.accepted, true)))
    .as('acceptances');

  return db
    .select({
      circle: circles,
      organiserName: organiser.displayName,
      collectorName: collector.displayName,
      acceptedCount: accepted.count,
      paidCount: tally.paidCount,
      waitingFor: tally.waitingFor,
      open: mine.open,
      position: mine.position,
      accepted: mine.accepted,
      unpaidRound: unpaid.round,
      paymentId: unpaid.paymentId,
    })
    .from(mine)
    .innerJoin(circles, eq(circles.id, mine.circleId))
    .innerJoin(organiser, eq(organiser.id, circles.organiserId))
    .innerJoin(turn, and(eq(turn.circleId, circles.id), eq(turn.position, circles.currentRound)))
    .innerJoin(collector, eq(collector.id, turn.userId))
    .leftJoinLateral(unpaid, sql`true`)
    .crossJoinLateral(tally)
    .crossJoinLateral(accepted)
    .orderBy(desc(mine.open), desc(circles.serial));
});

const PageKey = z.tuple([z.boolean(), z.int()]);
const BEFORE_FIRST = [true, Number.MAX_SAFE_INTEGER];

/** Reads one column and one cell of each circle, never its grid. */
export async function listCircles(
  ctx: Context,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<CircleSummary>> {
  const [open, serial] = readCursor(cursor, PageKey) ?? BEFORE_FIRST;
  const rows = await selectPage(ctx, { userId, open, serial, rows: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => [row.open, row.circle.serial],
    (row) => ({
      ...presentHead(row.circle),
      organiserName: row.organiserName,
      collectorName: row.collectorName,
      acceptedCount: row.acceptedCount,
      tally: { paidCount: row.paidCount, waitingFor: row.waitingFor },
      me: {
        position: row.position,
        accepted: row.accepted,
        unpaidRound: takesContributions(row.circle) ? row.unpaidRound : null,
        processing: row.paymentId !== null,
      },
    }),
  );
}
