import { expect, onTestFinished, test } from 'vitest';
import { followClock } from '../../../dev/server/clock';
import { createHttpPartner } from '../../../server/src/adapters/http-partner';
import { createLogger } from '../../../server/src/platform/log';
import { newReference } from '../../../server/src/platform/reference';
import { useStandIns } from '../../support/server/stand-ins';

const standIns = useStandIns();
const post = (path, body) => standIns().post(path, body);
const advance = (advanceSeconds) => post('/clock', { advanceSeconds });
const payIn = ({ accountNumber }, amountKobo, more?) =>
  post('/bank/inflow', { accountNumber, amountKobo, ...more });

async function open(balanceKobo?) {
  const account = await standIns().partner.openAccount({ reference: newReference(), name: 'Ada' });
  if (balanceKobo) await payIn(account, balanceKobo);
  return account;
}

const transfer = (from, { accountRef }, amountKobo, reference = newReference()) =>
  standIns().partner.transfer({
    reference,
    fromAccountRef: from.accountRef,
    to: { accountRef },
    amountKobo,
    narration: '',
  });

const balanceOf = async ({ accountRef }) =>
  (await standIns().partner.readBalances([accountRef]))[accountRef];

const amountsTold = ({ accountRef }) =>
  standIns()
    .webhooks.map(({ rawBody }) => JSON.parse(rawBody))
    .filter((event) => event.accountRef === accountRef)
    .map((event) => event.amountKobo);

test('crossing transfers all succeed, and a reader who pages meanwhile sees each once', async () => {
  const accounts = [await open(1_000), await open(1_000)];
  const references = Array.from({ length: 300 }, newReference);
  let answers;
  Promise.all(
    references.map((reference, index) =>
      transfer(accounts[index % 2], accounts[1 - (index % 2)], 1, reference),
    ),
  ).then((all) => (answers = all));

  const seen = [];
  for (let cursor = null, atEnd = false; !atEnd;) {
    const finished = answers !== undefined;
    const page = await standIns().partner.readStatement(cursor);
    seen.push(...page.lines.flatMap((line) => line.reference ?? []));
    cursor = page.cursor;
    atEnd = finished && page.lines.length === 0;
  }

  expect(new Set(answers)).toEqual(new Set(['succeeded']));
  expect(seen.toSorted()).toEqual(references.toSorted());
  expect(await balanceOf(accounts[0])).toBe(1_000);
});

test("money in a pending transfer can't be spent again", async () => {
  const [from, to] = [await open(1_000), await open()];
  await post('/bank/faults', { next: ['pending_decline'] });
  expect(await transfer(from, to, 600)).toBe('pending');
  expect(await transfer(from, to, 600)).toBe('failed');
  await advance(60);
  expect(await transfer(from, to, 1_000)).toBe('succeeded');
});

test('a transfer to an account that does not exist fails', async () => {
  const from = await open(1_000);
  expect(await transfer(from, { accountRef: 'nobody' }, 100)).toBe('failed');
  expect(await balanceOf(from)).toBe(1_000);
});

test('a reversal happens once, even if the money has been spent', async () => {
  const [account, other] = [await open(), await open()];
  const { reference } = await payIn(account, 1_000, { feeKobo: 50 });
  await transfer(account, other, 900);
  await post('/bank/reverse', { reference: reference.toUpperCase().replace(/.{4}\B/g, '$&-') });
  await expect(post('/bank/reverse', { reference })).rejects.toThrow('not_found');
  expect(await balanceOf(account)).toBe(-900);
});

test('what is pending also finishes as real time passes', async () => {
  const account = await open();
  await payIn(account, 1_000, { pending: true });
  expect(await balanceOf(account)).toBe(0);
  await advance(59.5);
  await expect.poll(() => balanceOf(account), { timeout: 30_000 }).toBe(1_000);
});

test('webhooks can be lost, delayed, overtaken and repeated', async () => {
  const account = await open();
  await post('/bank/webhooks', { next: ['lose', 'delay', 'reorder', 'repeat'] });
  for (const amountKobo of [1, 2, 3, 4]) await payIn(account, amountKobo);
  await payIn(account, 5, { deliveries: 2 });
  await advance(60);
  expect(amountsTold(account)).toEqual([4, 4, 4, 3, 5, 5, 2]);
});

test('a webhook that the server did not take comes again', async () => {
  standIns().webhookStatus = 500;
  const account = await open(7);
  standIns().webhookStatus = 200;
  await advance(60);
  await advance(60);
  expect(amountsTold(account)).toEqual([7, 7]);
});

test('a wrong API key gets nothing', async () => {
  const stranger = createHttpPartner({ ...standIns().address, apiKey: 'wrong' });
  await expect(stranger.listBanks()).rejects.toThrow('401');
});

test.for([
  ['/clock', { advanceSeconds: -1 }],
  ['/bank/faults', { next: ['explode'] }],
  ['/bank/inflow', { accountNumber: '9020417730', amountKobo: 10, feeKobo: 11 }],
  ['/identities', { legalName: 'Ada', dateOfBirth: '1990-02-30' }],
])('the console refuses bad input to %s', async ([path, body]) => {
  await expect(post(path, body)).rejects.toThrow('invalid_input');
});

test('a clock elsewhere follows the one that was moved', async () => {
  const follower = await followClock(standIns().databaseUrl, createLogger('error'));
  onTestFinished(follower.close);
  const { now } = await advance(86_400);
  await expect.poll(() => follower.now() >= new Date(now), { timeout: 30_000 }).toBe(true);
});
