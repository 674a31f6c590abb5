import { setTimeout as sleep } from 'node:timers/promises';
import { naira } from '@zagaye/contract';
import { type Account, PLATFORM_REF } from '../bank';
import type { Dice } from '../dice';
import type { Town } from '../town';

const HOUR = 3_600;
const DAY = 24 * HOUR;

/** Any recent success: also a fee, a payout, a correction or an inflow. */
export async function reverseSomething({ query, bank }: Town, dice: Dice) {
  const recent = await query<{ reference: string }>(`
    select coalesce(line ->> 'reference', line ->> 'id') as reference from practice_bank.statement
    where line ->> 'type' <> 'charge' and line ->> 'status' = 'succeeded'
    order by id desc limit 40`);
  await bank.reverse(dice.pick(recent).reference);
}

export async function chargeWallet({ bank, people }: Town, dice: Dice) {
  await bank.charge(dice.pick(people), dice.pick([naira(50), naira(50), naira(20_000)]));
}

/** Circle payments are free, so the platform should bear this. */
export async function chargePot({ query, bank }: Town, dice: Dice) {
  const pots = await query<Account>(`
    select ref as "accountRef", number::text as "accountNumber" from practice_bank.accounts
    where name like '% pot' order by number desc limit 5`);
  if (pots.length > 0) await bank.charge(dice.pick(pots), naira(50), PLATFORM_REF);
}

export async function bankOutage({ cluster }: Town, dice: Dice) {
  await cluster.replaceFaults({ down: true });
  await sleep(dice.between(100, 600));
  await cluster.replaceFaults({ down: false });
}

export async function passTime({ cluster }: Town, dice: Dice) {
  const seconds = {
    minute: 61,
    hours: dice.between(1, 8) * HOUR,
    days: dice.between(2, 4) * DAY,
    // Long enough for the server to release a late round by itself.
    weeks: 17 * DAY,
  };
  await cluster.advanceClock(seconds[dice.weighted({ minute: 70, hours: 22, days: 7, weeks: 1 })]);
  // A server may be killed as it is asked.
  await Promise.allSettled(cluster.listRunningServers().map((server) => server.wakeSweeps()));
}
