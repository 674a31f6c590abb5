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
import type { Dice } from '../dice';
import { pay } from '../paying';
import type { Town } from '../town';

const RUNNING_AT_ONCE = 3;
// The largest makes a pot that takes a first-tier collector past her cap.
const CONTRIBUTIONS_KOBO = [naira(100), 500_001, 500_001, naira(50_000)];

/** Pays a member's oldest unpaid round, if it is open. */
function contribute(town: Town, dice: Dice, circle: Circle, position: number) {
  const unpaid = nextUnpaidRound(circle, position);
  if (!unpaid || unpaidLook(circle, unpaid, lagosDay(town.cluster.now())) === 'upcoming') return;
  return pay(town, dice, 'contribution', town.person(circle.members[position - 1]!.userId), {
    purpose: 'ajo_contribution',
    recipient: { circleId: circle.id, round: unpaid.round },
    amountKobo: circle.amountKobo,
  });
}

const cancel = (town: Town, { id, organiserId }: Circle) =>
  town.person(organiserId).act('cancel circle', routes.cancelCircle, { id });

/** Most members pay at once, while the organiser may release or cancel and the bank may reverse. */
async function meet(town: Town, dice: Dice, circle: Circle) {
  const { id, currentRound: round } = circle;
  const { act, pin } = town.person(circle.organiserId);
  const isLate = canReleaseEarly(circle, circle.rounds[round - 1]!, lagosDay(town.cluster.now()));
  const paying = circle.members
    .flatMap((member) => Array<typeof member>(dice.pick([0, 0, 1, 1, 1, 1, 1, 2])).fill(member))
    .map(({ position }) => contribute(town, dice, circle, position));

  async function organise() {
    if (isLate && dice.chance(0.6)) {
      await act('release early', routes.releaseRound, { id, round, pin });
    } else if (circle.state === 'running' && round === 1 && dice.chance(0.3)) {
      await paying[0];
      await cancel(town, circle);
    }
  }
  const [, ...payments] = await Promise.all([organise(), ...paying]);
  const unlucky = dice.chance(0.2) && dice.pick(payments);
  if (unlucky) await town.bank.reverse(unlucky.providerRef);
}

async function form(town: Town, dice: Dice, organiserId: string) {
  const organiser = town.person(organiserId);
  const others = town.people.filter((person) => person !== organiser);
  const invitees = dice.several(others, dice.between(1, 4));
  const created = await organiser.act('create circle', routes.createCircle, {
    clientId: randomUUID(),
    name: 'Market women',
    amountKobo: dice.pick(CONTRIBUTIONS_KOBO),
    frequency: dice.pick(['weekly', 'weekly', 'monthly'] as const),
    startDate: lagosDay(town.cluster.now()),
    memberIds: dice.several([organiser, ...invitees], invitees.length + 1).map(({ id }) => id),
  });
  if (!created) return;
  const { id, termsVersion } = created;
  town.journal.circles.push({ id, organiserId });

  const accepted = await Promise.all(
    invitees.map(({ act }) => act('accept circle', routes.acceptCircle, { id, termsVersion })),
  );
  for (const refused of invitees.filter((_, index) => !accepted[index])) {
    await refused.ask(routes.declineCircle, { id });
  }
  const circle = await organiser.read(routes.getCircle, { id });
  await (circle.state === 'forming' ? cancel(town, circle) : meet(town, dice, circle));
}

/** Someone opens her Circles tab, and goes to a circle that wants money or starts a new one. */
export async function visitCircles(town: Town, dice: Dice) {
  const person = dice.pick(town.people);
  const { items } = await person.read(routes.listCircles, { limit: RUNNING_AT_ONCE });
  const open = items.filter(({ state, me }) => state === 'running' || me.unpaidRound !== null);
  if (open.length === 0 || (open.length < RUNNING_AT_ONCE && dice.chance(0.2))) {
    await form(town, dice, person.id);
  } else {
    await meet(town, dice, await person.read(routes.getCircle, { id: dice.pick(open).id }));
  }
}
