import { type Circle, type CircleDraft, naira, routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import type { Seed, SeedPart } from './part';

const MINUTES_APART = 13;

function minutesAfter(time: string, minutes: number) {
  return new Date(Date.parse(`1970-01-01T${time}Z`) + minutes * 60_000).toISOString().slice(11, 16);
}

/** The steps of one circle. `members` is the payout order. */
function planCircle(
  { at, say, fund }: Seed,
  organiser: Member,
  members: Member[],
  terms: Omit<CircleDraft, 'memberIds'>,
) {
  let circle: Circle;

  const inTurn =
    (step: (member: Member) => Promise<unknown>) =>
    (daysAgo: number, time: string, people: Member[]) =>
      people.forEach((member, index) =>
        at(daysAgo, minutesAfter(time, index * MINUTES_APART), () => step(member)),
      );

  async function contribute(member: Member, round: number) {
    if ((await member.balance()) < 2 * terms.amountKobo) await fund(member, 2 * terms.amountKobo);
    await member.pay({
      purpose: 'ajo_contribution',
      recipient: { circleId: circle.id, round },
      amountKobo: terms.amountKobo,
    });
  }

  return {
    allBut: (...absent: Member[]) => members.filter((member) => !absent.includes(member)),
    create: async () => {
      circle = await organiser.call(routes.createCircle, {
        ...terms,
        memberIds: members.map(({ id }) => id),
      });
    },
    accept: (people: Member[]) => async () => {
      for (const member of people)
        await member.call(routes.acceptCircle, {
          id: circle.id,
          termsVersion: circle.termsVersion,
        });
    },
    round: (round: number) => ({ paidAt: inTurn((member) => contribute(member, round)) }),
    release: (round: number) => () =>
      organiser.call(routes.releaseRound, { id: circle.id, round, pin: organiser.pin }),
    say: (member: Member, text: string) => () => say(member, circle.conversationId, text),
  };
}

/** In round 4. Hauwa paid round 2 late, and round 3 was released early without Chidi. */
function planBalogunTraders(seed: Seed) {
  const { cast, at, day } = seed;
  const { tunde, chidi, hauwa, bisi, amaka, emeka, zainab, femi, ngozi, dayo, musa, kemi } = cast;
  const members = [tunde, chidi, hauwa, bisi, amaka, emeka, zainab, femi, ngozi, dayo, musa, kemi];
  const { allBut, create, accept, round, release, say } = planCircle(seed, tunde, members, {
    name: 'Balogun Traders',
    amountKobo: naira(20_000),
    frequency: 'weekly',
    startDate: day(21),
  });

  at(25, '19:10', create);
  at(24, '12:00', accept(allBut(tunde)));
  round(1).paidAt(21, '08:20', members);
  round(2).paidAt(14, '09:05', allBut(hauwa));
  at(13, '18:30', say(hauwa, 'Sorry o, I travelled to Kano. I will pay tomorrow morning.'));
  round(2).paidAt(12, '10:15', [hauwa]);
  round(3).paidAt(8, '18:02', [tunde]);
  round(3).paidAt(7, '07:41', allBut(tunde, chidi));
  at(
    4,
    '11:20',
    say(tunde, 'Hauwa has goods to clear, so I am releasing round 3. Chidi, please pay her.'),
  );
  at(4, '11:25', release(3));
  round(4).paidAt(0, '08:04', [...allBut(chidi, amaka, zainab, femi), femi]);
}

/** Amaka collects as soon as Ife pays. */
function planFamilyAjo(seed: Seed) {
  const { cast, at, day } = seed;
  const { ngozi, amaka, emeka, ife, kemi } = cast;
  const members = [ngozi, amaka, emeka, ife, kemi];
  const { allBut, create, accept, round } = planCircle(seed, amaka, members, {
    name: 'Family Ajo',
    amountKobo: naira(50_000),
    frequency: 'monthly',
    startDate: day(28),
  });

  at(29, '16:00', create);
  at(29, '18:30', accept(allBut(amaka)));
  round(1).paidAt(28, '10:00', members);
  round(2).paidAt(3, '17:10', allBut(ife));
}

/** An invitation that waits for Amaka alone. */
function planChoirEsusu(seed: Seed) {
  const { cast, at, day } = seed;
  const { ngozi, bisi, amaka, femi, ife, dayo } = cast;
  const { allBut, create, accept } = planCircle(
    seed,
    ngozi,
    [bisi, femi, amaka, ife, dayo, ngozi],
    {
      name: 'Choir Esusu',
      amountKobo: naira(10_000),
      frequency: 'monthly',
      startDate: day(-24),
    },
  );

  at(2, '13:45', create);
  at(1, '09:30', accept(allBut(ngozi, amaka)));
}

export const seedCircles: SeedPart = (seed) => {
  planBalogunTraders(seed);
  planFamilyAjo(seed);
  planChoirEsusu(seed);
};
