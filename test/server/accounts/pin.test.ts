import { routes } from '@zagaye/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withConnection } from '../../../dev/server/database';
import { readUser } from '../../../server/src/accounts/me';
import { checkPin } from '../../../server/src/accounts/pin';
import { type Member, useWorld } from '../../support/server';
import { inParallel, MINUTE, newDevice, tally } from './steps';

const world = useWorld();
const WRONG = '0000';
const signUp = () => world.signUp({ tier: 0 });
const enter = (member: Member, pin: string) => member.attempt(routes.unlock, { pin });

test('wrong PINs count across prompts, and the fifth locks for 30 minutes', async () => {
  const ada = await signUp();
  const answers = [
    await enter(ada, WRONG),
    await ada.attempt(routes.setPin, { pin: '1357', currentPin: WRONG }),
    await ada.attempt(routes.requestPhoneCode, { phone: world.newPhone(), pin: WRONG }),
    await ada.attempt(routes.deleteMe, { pin: WRONG }),
  ];
  expect(answers.map(({ error }) => error?.triesLeft)).toEqual([4, 3, 2, 1]);
  expect(answers[3]!.error?.message).toBe('Wrong PIN. 1 try left.');

  const { error } = await enter(ada, WRONG);
  expect(error).toMatchObject({
    code: 'pin_locked',
    message: 'Too many wrong PINs. Payments are locked for 30 minutes.',
  });
  expect((Date.parse(error!.until!) - world.now().getTime()) / 60_000).toBeCloseTo(30, 0);
  expect((await ada.call(routes.getMe)).pinLockedUntil).toBe(error!.until);

  await world.advance(29 * MINUTE);
  expect((await enter(ada, ada.pin)).error).toMatchObject({
    code: 'pin_locked',
    until: error!.until,
  });

  await world.advance(MINUTE);
  expect((await ada.call(routes.getMe)).pinLockedUntil).toBeNull();
  expect((await enter(ada, WRONG)).error?.triesLeft).toBe(4);
  expect((await enter(ada, ada.pin)).status).toBe(200);
});

test('a right PIN resets the count', async () => {
  const ada = await signUp();
  await inParallel(4, () => enter(ada, WRONG));
  await ada.call(routes.unlock, { pin: ada.pin });
  expect((await enter(ada, WRONG)).error?.triesLeft).toBe(4);
});

test('100 wrong PINs at once get five tries', async () => {
  const ada = await signUp();
  const answers = await inParallel(100, (index) => enter(ada, String(index).padStart(4, '0')));
  expect(tally(answers)).toEqual({ wrong_pin: 4, pin_locked: 96 });
});

test('a right PIN does not overtake five wrong ones that wait to be recorded', async () => {
  const user = await signUp();
  const verifyHash = vi.spyOn(world.ctx.hashPool, 'verifyHash');
  onTestFinished(() => verifyHash.mockRestore());
  let wrongAttempts, rightAttempt;

  await withConnection(world.databaseUrl, async (client) => {
    await client.query(`begin; select from users where id = '${user.id}' for no key update`);
    wrongAttempts = inParallel(5, () => enter(user, WRONG));
    await expect.poll(() => verifyHash).toHaveResolvedTimes(5);
    rightAttempt = checkPin(world.ctx, user.id, user.pin).catch((refusal) => refusal.body);
    await expect.poll(() => verifyHash).toHaveResolvedTimes(6);
  });

  await wrongAttempts;
  expect(await rightAttempt).toMatchObject({ code: 'pin_locked' });
});

test('right PINs at once all pass', async () => {
  const ada = await signUp();
  expect(tally(await inParallel(20, () => enter(ada, ada.pin)))).toEqual({ ok: 20 });
});

test('a re-send of the same key and PIN counts once, and another PIN counts again', async () => {
  const ada = await signUp();
  const triesLeftAfter = (pin: string, key: string) =>
    checkPin(world.ctx, ada.id, pin, key).catch((refusal) => refusal.body.triesLeft);

  expect(await inParallel(6, () => triesLeftAfter(WRONG, 'first'))).toEqual([4, 4, 4, 4, 4, 4]);
  expect(await triesLeftAfter('0001', 'first')).toBe(3);
  expect(await triesLeftAfter(WRONG, 'first')).toBe(3);
  expect(await triesLeftAfter(WRONG, 'second')).toBe(2);
});

test('a locked user can still chat', async () => {
  const [ada, bayo] = [await signUp(), await signUp()];
  await inParallel(5, () => enter(ada, WRONG));
  const chat = await ada.call(routes.createConversation, { type: 'direct', userId: bayo.id });
  const socket = await ada.connect();
  const { message } = await socket.send({ conversationId: chat.id, kind: 'text', body: 'Hello' });
  expect(message?.body).toBe('Hello');
});

test('changing the PIN takes the current one, and ends a half-finished sign-in', async () => {
  const ada = await signUp();
  const other = await newDevice(world, ada.phone);
  expect((await ada.attempt(routes.setPin, { pin: '0417' })).error?.field).toBe('currentPin');

  await ada.call(routes.setPin, { pin: '0417', currentPin: ada.pin });
  expect((await other.attempt(routes.unlock, { pin: '0417' })).status).toBe(401);
  expect((await enter(ada, ada.pin)).error?.code).toBe('wrong_pin');
  expect((await enter(ada, '0417')).status).toBe(200);
});

test.each(['123', '12345', 'abcd', ''])('%j is not a PIN, and costs no try', async (pin) => {
  const ada = await signUp();
  expect((await enter(ada, pin)).error?.message).toBe('A PIN has 4 digits');
  expect((await enter(ada, WRONG)).error?.triesLeft).toBe(4);
});

test("the stored hash is argon2id, and useless without the server's secret", async () => {
  const ada = await signUp();
  expect((await readUser(world.ctx, ada.id)).pinHash).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
  await expect(checkPin({ ...world.ctx, secret: 'another' }, ada.id, ada.pin)).rejects.toThrow(
    'Wrong PIN',
  );
  expect(JSON.stringify((await ada.attempt(routes.getMe)).body)).not.toMatch(/argon2|pinHash/);
});
