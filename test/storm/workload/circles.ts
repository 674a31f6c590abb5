import { randomUUID } from 'node:crypto';
import {
  canReleaseEarly,
  type Circle,
  lagosDay,
  naira,
  nextUnpaidRound,
  routes,
  unpaidLook,
} from '@zagaye/contract';
import type { ScenarioContext, User } from '../context';
import { sendPayment } from '../payments';

const MAX_OPEN_CIRCLES_PER_USER = 3;
// The largest amount makes a payout that takes a tier 1 collector past the balance cap.
const CONTRIBUTIONS_KOBO = [naira(100), 500_001, 500_001, naira(50_000)];
// Concurrent contributions by one member.
const CONTRIBUTION_COUNTS = [0, 0, 1, 1, 1, 1, 1, 2];

/** Pays the oldest unpaid round of the member at `position`, if that round is payable. */
function payContribution(context: ScenarioContext, circle: Circle, position: number) {
  const unpaid = nextUnpaidRound(circle, position);
  const today = lagosDay(context.cluster.now());
  if (!unpaid || unpaidLook(circle, unpaid, today) === 'upcoming') return;
  const payer = context.getUser(circle.members[position - 1]!.userId);
  return sendPayment(context, 'contribution', payer, {
    purpose: 'ajo_contribution',
    recipient: { circleId: circle.id, round: unpaid.round },
    amountKobo: circle.amountKobo,
  });
}

const cancelCircle = ({ getUser }: ScenarioContext, { id, organiserId }: Circle) =>
  getUser(organiserId).runOperation('cancel circle', routes.cancelCircle, { id });

/** Races contributions against an early release or a cancellation, then may reverse one. */
async function collectContributions(context: ScenarioContext, circle: Circle) {
  const { random, cluster, bank } = context;
  const { id, currentRound: round } = circle;
  const { runOperation, pin } = context.getUser(circle.organiserId);
  const isReleasable = canReleaseEarly(circle, circle.rounds[round - 1]!, lagosDay(cluster.now()));
  const contributions = circle.members.flatMap(({ position }) =>
    Array.from({ length: random.pickOne(CONTRIBUTION_COUNTS) }, () =>
      payContribution(context, circle, position),
    ),
  );

  async function runOrganiserAction() {
    if (isReleasable && random.nextBoolean(0.6)) {
      await runOperation('release early', routes.releaseRound, { id, round, pin });
    } else if (circle.state === 'running' && round === 1 && random.nextBoolean(0.3)) {
      await contributions[0];
      await cancelCircle(context, circle);
    }
  }
  const [, ...payments] = await Promise.all([runOrganiserAction(), ...contributions]);
  const paymentToReverse = random.nextBoolean(0.2) && random.pickOne(payments);
  if (paymentToReverse) await bank.reverseMovement(paymentToReverse.providerRef);
}

async function createCircle(context: ScenarioContext, organiser: User) {
  const { random, users, cluster, journal } = context;
  const candidates = users.filter((user) => user !== organiser);
  const invitees = random.pickMany(candidates, random.nextInt(1, 4));
  const created = await organiser.runOperation('create circle', routes.createCircle, {
    clientId: randomUUID(),
    name: 'Market women',
    amountKobo: random.pickOne(CONTRIBUTIONS_KOBO),
    frequency: random.pickOne(['weekly', 'weekly', 'monthly'] as const),
    startDate: lagosDay(cluster.now()),
    memberIds: random.pickMany([organiser, ...invitees], invitees.length + 1).map(({ id }) => id),
  });
  if (!created) return;
  const { id, termsVersion } = created;
  journal.circles.push({ id, organiserId: organiser.id });

  const acceptances = await Promise.all(
    invitees.map((invitee) =>
      invitee.runOperation('accept circle', routes.acceptCircle, { id, termsVersion }),
    ),
  );
  for (const ineligible of invitees.filter((_, index) => !acceptances[index])) {
    await ineligible.sendRequest(routes.declineCircle, { id });
  }
  const circle = await organiser.callOrThrow(routes.getCircle, { id });
  if (circle.state === 'forming') await cancelCircle(context, circle);
  else await collectContributions(context, circle);
}

/** Collects contributions in one of a random user's open circles, or creates a circle. */
export async function advanceCircle(context: ScenarioContext) {
  const { random, users } = context;
  const user = random.pickOne(users);
  const limit = MAX_OPEN_CIRCLES_PER_USER;
  const { items } = await user.callOrThrow(routes.listCircles, { limit });
  const open = items.filter(({ state, me }) => state === 'running' || me.unpaidRound !== null);
  if (open.length === 0 || (open.length < limit && random.nextBoolean(0.2))) {
    await createCircle(context, user);
  } else {
    const { id } = random.pickOne(open);
    await collectContributions(context, await user.callOrThrow(routes.getCircle, { id }));
  }
}
