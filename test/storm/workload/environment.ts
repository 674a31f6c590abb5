import { setTimeout as sleep } from 'node:timers/promises';
import { naira } from '@zagaye/contract';
import { type Account, PLATFORM_REF } from '../bank';
import type { ScenarioContext } from '../context';
import { incrementCount } from '../counts';

const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Reverses any recent successful movement, including fees, payouts, corrections and inflows. */
export async function reverseMovement({ queryRows, bank, random }: ScenarioContext) {
  const movements = await queryRows<{ reference: string }>(`
    select coalesce(line ->> 'reference', line ->> 'id') as reference from practice_bank.statement
    where line ->> 'type' <> 'charge' and line ->> 'status' = 'succeeded'
    order by id desc limit 40`);
  await bank.reverseMovement(random.pickOne(movements).reference);
}

export async function chargeWallet({ bank, users, random }: ScenarioContext) {
  const amountKobo = random.pickOne([naira(50), naira(50), naira(20_000)]);
  await bank.createCharge(random.pickOne(users), amountKobo);
}

/** Circle payments carry no fee, so the platform is expected to bear this charge. */
export async function chargePot({ queryRows, bank, random }: ScenarioContext) {
  const pots = await queryRows<Account>(`
    select ref as "accountRef", number::text as "accountNumber" from practice_bank.accounts
    where name like '% pot' and pending_until is null order by number desc limit 5`);
  if (pots.length > 0) await bank.createCharge(random.pickOne(pots), naira(50), PLATFORM_REF);
}

export async function simulateBankOutage({ cluster, journal, random }: ScenarioContext) {
  await cluster.replaceFaults({ down: true });
  await sleep(random.nextInt(100, 600));
  await cluster.replaceFaults({ down: false });
  incrementCount(journal.bankFaults, 'outage');
}

export async function advanceClock({ cluster, random }: ScenarioContext) {
  const stepSeconds = {
    minute: 61,
    hours: random.nextInt(1, 8) * HOUR_SECONDS,
    days: random.nextInt(2, 4) * DAY_SECONDS,
    // Past the deadline at which the server releases a late round.
    weeks: 17 * DAY_SECONDS,
  };
  const step = random.pickWeighted({ minute: 70, hours: 22, days: 7, weeks: 1 });
  await cluster.advanceClock(stepSeconds[step]);
  // The call rejects if the server is killed meanwhile.
  await Promise.allSettled(cluster.listRunningServers().map((server) => server.wakeSweeps()));
}
