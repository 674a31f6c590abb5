import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';
import { askForCode, HOUR, inParallel, newDevice, otherThan, tally } from '../accounts/steps';

const world = useWorld();
const pin = '9731';

test('an unverified account needs only a fresh code, which also lifts a lock', async () => {
  const ada = await world.signUp({ tier: 0 });
  await inParallel(5, () => ada.attempt(routes.unlock, { pin: '0000' }));
  const signInCode = await askForCode(world, ada.phone);
  expect((await ada.attempt(routes.resetPin, { code: signInCode, pin })).error?.code).toBe(
    'wrong_code',
  );

  expect(await ada.call(routes.requestPinReset)).toEqual({ sentBy: 'sms', needsIdentity: false });
  await ada.call(routes.resetPin, { code: await world.code(ada.phone), pin });
  expect((await ada.attempt(routes.unlock, { pin: ada.pin })).error?.code).toBe('wrong_pin');
  expect((await ada.attempt(routes.unlock, { pin })).status).toBe(200);
});

test('a verified account also needs its BVN and date of birth, and a slip keeps the code', async () => {
  const ada = await world.signUp();
  const { bvn, dateOfBirth } = ada;
  const device = await newDevice(world, ada.phone);
  expect((await device.call(routes.requestPinReset)).needsIdentity).toBe(true);
  const code = await world.code(ada.phone);
  const refusalOf = async (details: object) =>
    (await device.attempt(routes.resetPin, { code, pin, ...details })).error?.code;

  expect(await refusalOf({})).toBe('invalid_input');
  expect(await refusalOf({ bvn, dateOfBirth: '1990-04-13' })).toBe('identity_mismatch');
  expect(await refusalOf({ bvn: ada.nin, dateOfBirth })).toBe('identity_mismatch');
  expect(await refusalOf({ bvn, dateOfBirth, code: otherThan(code) })).toBe('wrong_code');
  expect((await device.attempt(routes.getMe)).error?.code).toBe('pin_required');
  expect((await ada.attempt(routes.getMe)).status).toBe(200);

  await device.call(routes.resetPin, { code, pin, bvn, dateOfBirth });
  expect((await device.call(routes.getMe)).id).toBe(ada.id);
  expect((await ada.attempt(routes.getMe)).status).toBe(401);
});

test('the BVN and date of birth get five guesses a day', async () => {
  const ada = await world.signUp();
  await ada.call(routes.requestPinReset);
  const guess = { code: await world.code(ada.phone), pin, bvn: ada.bvn, dateOfBirth: '1991-01-01' };
  const answers = await inParallel(8, () => ada.attempt(routes.resetPin, guess));
  expect(tally(answers)).toEqual({ identity_mismatch: 5, rate_limited: 3 });
});

test('a reset pauses sending for 24 hours, but not receiving', async () => {
  const [ada, bayo] = [await world.signUp(), await world.signUp({ balanceKobo: naira(500) })];
  const to = (userId: string) =>
    ({ purpose: 'transfer', recipient: { userId }, amountKobo: naira(500) }) as const;
  await ada.call(routes.requestPinReset);
  const code = await world.code(ada.phone);
  await ada.call(routes.resetPin, { code, pin, bvn: ada.bvn, dateOfBirth: ada.dateOfBirth });

  expect((await bayo.pay(to(ada.id))).state).toBe('succeeded');
  await world.advance(23.9 * HOUR);
  expect((await ada.attemptPay({ ...to(bayo.id), pin })).error?.code).toBe('payments_paused');
  await world.advance(0.1 * HOUR);
  expect((await ada.call(routes.getMe)).paymentsPausedUntil).toBeNull();
  expect((await ada.pay({ ...to(bayo.id), pin })).state).toBe('succeeded');
});

test('whoever reset the PIN cannot move the account for 24 hours', async () => {
  const ada = await world.signUp({ tier: 0 });
  await ada.call(routes.requestPinReset);
  await ada.call(routes.resetPin, { code: await world.code(ada.phone), pin });
  const moves = async () => [
    await ada.attempt(routes.requestPhoneCode, { phone: world.newPhone(), pin }),
    await ada.attempt(routes.requestEmailCode, { email: 'new@example.com', pin }),
  ];

  expect(tally(await moves())).toEqual({ wrong_state: 2 });
  await world.advance(24 * HOUR);
  expect(tally(await moves())).toEqual({ ok: 2 });
});
