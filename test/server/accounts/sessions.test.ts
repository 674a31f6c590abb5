import { routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { dropOldCodes } from '../../../server/src/accounts/codes';
import { findPersonByPhone } from '../../../server/src/accounts/people';
import { dropExpiredSessions } from '../../../server/src/accounts/sessions';
import { useWorld } from '../../support/server';
import { askForCode, DAY, newDevice, tally } from './steps';

const world = useWorld();
const OPENED_ELSEWHERE = 'You were signed out because your account was opened on another phone.';

test('a code without the PIN sees nothing, and leaves the old device alone', async () => {
  const ada = await world.signUp();
  const second = await newDevice(world, ada.phone);
  expect(second.reply).toEqual({ token: expect.any(String), needsPin: true });

  expect((await second.attempt(routes.getMe)).error?.code).toBe('pin_required');
  expect((await second.attempt(routes.setPin, { pin: '1111' })).error?.code).toBe('pin_required');
  await expect(second.connect()).rejects.toMatchObject({ data: { code: 'pin_required' } });
  expect((await second.attempt(routes.unlock, { pin: '0000' })).error?.code).toBe('wrong_pin');
  expect((await ada.attempt(routes.getMe)).status).toBe(200);
});

test("the PIN ends the old device's token and socket, and tells it why", async () => {
  const ada = await world.signUp();
  const socket = await ada.connect();
  const second = await newDevice(world, ada.phone);

  expect(await second.call(routes.unlock, { pin: ada.pin })).toMatchObject({ id: ada.id });

  expect(await socket.next('session:ended')).toEqual({ message: OPENED_ELSEWHERE });
  await expect.poll(() => socket.io.connected).toBe(false);
  expect((await ada.attempt(routes.getMe)).error).toEqual({
    code: 'unauthenticated',
    message: OPENED_ELSEWHERE,
  });
  expect((await second.attempt(routes.getMe)).status).toBe(200);
});

test('of two devices that unlock together, one stays signed in', async () => {
  const { phone, pin } = await world.signUp({ tier: 0 });
  const devices = [await newDevice(world, phone), await newDevice(world, phone)];
  await Promise.all(devices.map((device) => device.attempt(routes.unlock, { pin })));
  const answers = await Promise.all(devices.map((device) => device.attempt(routes.getMe)));
  expect(tally(answers)).toEqual({ ok: 1, unauthenticated: 1 });
});

test('an unfinished sign-up resumes on a new device, ends the old one, and stays hidden', async () => {
  const phone = world.newPhone();
  const first = await newDevice(world, phone);
  await first.call(routes.updateMe, { displayName: 'Ada Obi' });

  const second = await newDevice(world, phone);
  expect(second.reply.user).toMatchObject({ displayName: 'Ada Obi', hasPin: false });
  expect((await first.attempt(routes.setPin, { pin: '1111' })).status).toBe(401);
  expect(await findPersonByPhone(world.ctx, phone)).toBeUndefined();

  await second.call(routes.setPin, { pin: '2580' });
  expect(await findPersonByPhone(world.ctx, phone)).toMatchObject({ displayName: 'Ada Obi' });
});

test('signing out ends the token and its socket', async () => {
  const ada = await world.signUp({ tier: 0 });
  const socket = await ada.connect();
  await ada.call(routes.signOut);
  expect((await ada.attempt(routes.getMe)).status).toBe(401);
  await expect.poll(() => socket.io.connected).toBe(false);
});

test('a sign-in that still owes its PIN lasts a day', async () => {
  const { phone, pin } = await world.signUp({ tier: 0 });
  const second = await newDevice(world, phone);
  await world.advance(DAY);
  expect((await second.attempt(routes.unlock, { pin })).error?.code).toBe('unauthenticated');
});

test('a token expires after 90 days unused, and the clean-up spares what is live', async () => {
  const [active, idle] = [await world.signUp({ tier: 0 }), await world.signUp({ tier: 0 })];
  await world.advance(89 * DAY);
  await active.call(routes.getMe);
  await world.advance(DAY);
  expect((await idle.attempt(routes.getMe)).error?.code).toBe('unauthenticated');

  const code = await askForCode(world, idle.phone);
  expect(await dropExpiredSessions.run(world.ctx)).toBeGreaterThan(0);
  expect(await dropOldCodes.run(world.ctx)).toBeGreaterThan(0);
  expect((await active.attempt(routes.getMe)).status).toBe(200);
  expect((await world.guest.attempt(routes.verifyCode, { phone: idle.phone, code })).status).toBe(
    200,
  );
});
