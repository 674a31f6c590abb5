import {
  addLagosDays,
  lagosDay,
  naira,
  routes,
  type Circle,
  type CircleDraft,
} from '@zagaye/contract';
import { afterEach, expect } from 'vitest';
import { useWorld, type Member } from '../../support/server';

export const OPENING = naira(100_000);
export const AMOUNT = naira(5_000);

const NAMES = ['Ada Obi', 'Bola Ade', 'Chi Eze', 'Dayo Cole', 'Efe Oni'];

export const read = (member: Member, { id }: Circle) => member.call(routes.getCircle, { id });

export const cellOf = (circle: Circle, round: number) => ({
  purpose: 'ajo_contribution' as const,
  recipient: { circleId: circle.id, round },
  amountKobo: circle.amountKobo,
});

export const pay = (member: Member, circle: Circle, round: number) =>
  member.pay(cellOf(circle, round));

export const balances = (members: Member[]) =>
  Promise.all(members.map((member) => member.balance()));

export const accept = async (member: Member, circle: Circle) =>
  member.call(routes.acceptCircle, {
    id: circle.id,
    termsVersion: (await read(member, circle)).termsVersion,
  });

export async function noticesOf(member: Member, circle: Circle) {
  const { items } = await member.call(routes.listNotices, { limit: 100 });
  return items
    .filter(({ link }) => link === `circles/${circle.id}`)
    .map(({ body }) => body)
    .reverse();
}

export async function chatLines(member: Member, circle: Circle) {
  const { items } = await member.call(routes.listMessages, {
    id: circle.conversationId,
    limit: 100,
  });
  return items.map(({ body }) => body).reverse();
}

/** A world whose books are checked after every test, with the steps that circle tests share. */
export function useCircles() {
  const world = useWorld();
  afterEach(async () => {
    await world.faults();
    expect(await world.audit()).toEqual([]);
  });

  const day = (daysAhead = 0) => addLagosDays(lagosDay(world.now()), daysAhead);

  const people = (count: number, details: Parameters<typeof world.signUp>[0] = {}) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        world.signUp({
          name: NAMES[index] ?? `Trader ${index + 1}`,
          balanceKobo: OPENING,
          ...details,
        }),
      ),
    );

  const draft = (members: Member[], terms: Partial<CircleDraft> = {}): CircleDraft => ({
    name: 'Market Ajo',
    amountKobo: AMOUNT,
    frequency: 'weekly',
    startDate: day(),
    memberIds: members.map(({ id }) => id),
    ...terms,
  });

  /** The first member organises it. */
  const form = (members: Member[], terms?: Partial<CircleDraft>) =>
    members[0].call(routes.createCircle, draft(members, terms));

  async function run(members: Member[], terms?: Partial<CircleDraft>) {
    const circle = await form(members, terms);
    await Promise.all(members.slice(1).map((member) => accept(member, circle)));
    return read(members[0], circle);
  }

  async function payAll(members: Member[], circle: Circle, round: number) {
    await Promise.all(members.map((member) => pay(member, circle, round)));
    await world.settle();
  }

  /** Moves the clock on to a time of day in Lagos. */
  const goTo = (date: string, time = '09:00') =>
    world.advance(
      Math.max(0, Math.ceil((Date.parse(`${date}T${time}+01:00`) - world.now().getTime()) / 1000)),
    );

  async function release(organiser: Member, circle: Circle, round: number) {
    await organiser.call(routes.releaseRound, { id: circle.id, round, pin: organiser.pin });
    await world.settle();
  }

  async function reverse(reference: string) {
    await world.console('POST', '/bank/reverse', { reference });
    await world.settle();
  }

  return { world, day, people, draft, form, run, payAll, goTo, release, reverse };
}
