import { naira, routes } from '@zagaye/contract';
import { afterEach, expect, it } from 'vitest';
import { BANK_CREDENTIALS } from '../../../dev/server/bank/terms';
import { SIGNATURE_HEADER, signWebhook } from '../../../server/src/adapters/protocol';
import { WEBHOOK_PATH } from '../../../server/src/platform/http';
import { useWorld } from '../../support/server';
import { balancesOf, historyOf, noticeTitles, transferTo, twoUsers } from './support';

const world = useWorld();
const query = (text, ...values) => world.ctx.pool.query(text, values);
const addLine = (line) => query('insert into practice_bank.statement (line) values ($1)', line);

function deliver(event) {
  const body = JSON.stringify(event);
  const headers = { [SIGNATURE_HEADER]: signWebhook(BANK_CREDENTIALS.webhookSecret, body) };
  return world.guest.request(WEBHOOK_PATH, { method: 'POST', headers, body });
}

afterEach(() => query('delete from unbooked_lines'));

const inflow = (details) => ({
  type: 'inflow',
  id: 'odd1',
  status: 'succeeded',
  accountRef: 'platform',
  amountKobo: 100,
  feeKobo: 0,
  senderName: 'Ada',
  ...details,
});

it.each([
  ['is of a kind that we do not know', { type: 'interest', id: 'odd1' }],
  ['has a fee above its amount', inflow({ feeKobo: 101 })],
  ['names an account that we do not know', inflow({ accountRef: 'acct_stranger' })],
])('books what follows a line that %s, and reports that line', async (_, line) => {
  const ada = await world.signUp();
  await addLine(line);
  await world.fund(ada, naira(500), { deliveries: 0 });

  await world.advance(61);
  await world.advance(61);

  expect(await balancesOf(ada)).toEqual([500]);
  expect(await world.audit()).toEqual([expect.stringMatching(/is not booked: .*odd1/)]);
});

it('books money that reached an account before we heard that it was open', async () => {
  await world.console('POST', '/bank/openings', { next: ['pending'] });
  const ada = await world.signUp();
  const { rows } = await query(`update practice_bank.accounts set pending_until = null
    where pending_until is not null returning number as "accountNumber"`);
  await world.console('POST', '/bank/inflow', {
    ...rows[0],
    amountKobo: naira(500),
    deliveries: 0,
  });
  await world.settle();

  await world.advance(61);
  await world.advance(61);

  expect(await balancesOf(ada)).toEqual([500]);
  expect(await world.audit()).toEqual([]);
});

it("books money whose sender's name can't be stored as it came", async () => {
  const ada = await world.signUp();
  const { providerAccountRef: accountRef } = await ada.call(routes.getWallet);
  const line = inflow({ id: 'odd2', accountRef, senderName: 'ADA\0OBI\0' });

  await deliver(line);

  expect(await historyOf(ada)).toMatchObject([{ senderName: 'ADA OBI', state: 'succeeded' }]);
  await deliver({ ...line, status: 'reversed' });
});

it('never credits an inflow of which a reversal is the first word', async () => {
  const ada = await world.signUp();
  const { reference } = await world.fund(ada, naira(500), { deliveries: 0, pending: true });
  const { rows } = await query(
    'delete from practice_bank.movements where reference = $1 returning event',
    reference,
  );

  await deliver({ ...rows[0].event, status: 'reversed' });
  await deliver({ ...rows[0].event, status: 'succeeded' });

  expect(await historyOf(ada)).toMatchObject([{ state: 'reversed', settledAt: null }]);
  expect(await noticeTitles(ada)).not.toContain('₦500 added to your wallet');
  expect(await world.audit()).toEqual([]);
});

it('names a transfer that the partner paid after saying that it had failed', async () => {
  const [ada, bola] = await twoUsers(world);
  await world.faults('decline');
  const { providerRef: reference } = await ada.pay(transferTo(bola, 100));

  await addLine({ type: 'transfer', reference, status: 'succeeded' });
  await world.settle();

  expect(await world.audit()).toEqual([expect.stringContaining(reference)]);
});

it('logs the reference of a transfer that the ledger lacks', async () => {
  await addLine({ type: 'transfer', reference: 'sentafterthebackup', status: 'succeeded' });
  await world.settle();

  expect(world.logs).toContainEqual(
    expect.objectContaining({ level: 50, references: ['sentafterthebackup'] }),
  );
});
