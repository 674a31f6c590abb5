import {
  addLagosDays,
  autoReleaseDateOf,
  CIRCLE_LIMITS,
  dueDateOf,
  formatDueDate,
  formatNaira,
  lagosDay,
} from '@zagaye/contract';
import { postLine } from '../chat/cards';
import { createPot } from '../ledger/pots';
import type { Tx } from '../platform/context';
import { loadMembers, saveCircle } from './access';
import { tell } from './announce';
import { circleRounds, type CircleRow, contributions } from './tables';

/** Runs once everyone has accepted. A start date in the past holds it, so nobody begins late. */
export async function startIfAgreed(tx: Tx, circle: CircleRow) {
  const members = await loadMembers(tx, circle.id);
  const agreed =
    members.length >= CIRCLE_LIMITS.minMembers && members.every((member) => member.accepted);
  if (!agreed) return;

  if (circle.startDate < lagosDay(tx.clock.now())) {
    const body = 'Everyone has accepted, but the start date has passed. Pick a new one.';
    await tell(
      tx,
      circle,
      [{ userId: circle.organiserId }],
      body,
      `circle:${circle.id}:restart:${circle.termsVersion}`,
    );
    return;
  }

  const rounds: (typeof circleRounds.$inferInsert)[] = [];
  for (const { position: round, userId: collectorId } of members) {
    const dueDate = dueDateOf(circle, round);
    rounds.push({
      circleId: circle.id,
      round,
      dueDate,
      collectorId,
      potId: await createPot(tx),
      autoReleaseOn: autoReleaseDateOf(dueDate),
      remindOn: addLagosDays(dueDate, -1),
    });
  }
  await tx.db.insert(circleRounds).values(rounds);
  await tx.db
    .insert(contributions)
    .values(
      rounds.flatMap(({ circleId, round }) =>
        members.map(({ userId }) => ({ circleId, round, userId })),
      ),
    );
  await saveCircle(tx, circle.id, { state: 'running' });

  const line = `Everyone has accepted. The first ${formatNaira(circle.amountKobo)} is due on ${formatDueDate(circle.startDate)}.`;
  postLine(tx, circle.conversationId, line);
  await tell(tx, circle, members, line);
}
