import { and, type Column, count, eq, isNull, type Placeholder, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { inRound } from './access';
import { contributions } from './tables';

/** A query for a round's `RoundTally`. It always gives one row. */
export const selectTally = (
  db: Context['db'],
  round: Record<'circleId' | 'round', Column | Placeholder>,
) =>
  db
    .select({
      paidCount: count(contributions.paidAt).as('paid_count'),
      waitingFor: sql<string | null>`case when ${count(users.id)} = 1
        then min(${users.displayName}) end`.as('waiting_for'),
    })
    .from(contributions)
    .leftJoin(users, and(isNull(contributions.paidAt), eq(users.id, contributions.userId)))
    .where(inRound(contributions, round));
