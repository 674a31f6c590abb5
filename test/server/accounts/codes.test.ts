import { randomUUID } from 'node:crypto';
import { routes } from '@zagaye/contract';
import { describe, expect, test, vi } from 'vitest';
import { useWorld } from '../../support/server';
import { askForCode, inParallel, MINUTE, otherThan, tally } from './steps';

const world = useWorld();
const request = (phone: string) => world.guest.attempt(routes.requestCode, { phone });
const verify = (phone: string, code: string, clientId?: string) =>
  world.guest.attempt(routes.verifyCode, { phone, code, clientId });

test.each(['+44 7700 900123', '+233241234567', '08001234567', '02012345678', '0803123456', ''])(
  'no code goes to %j',
  async (phone) => {
    const send = vi.spyOn(world.ctx.sms, 'send');
    expect((await request(phone)).error).toMatchObject({
      code: 'invalid_phone',
      message: 'A Nigerian number is needed',
    });
    expect(send).not.toHaveBeenCalled();
    send.mockRestore();
  },
);

test('a number and a code are taken as people type them', async () => {
  await request('+234 (0) 803 123 4567');
  const code = await world.code('+2348031234567');
  const { body } = await verify('0803-123-4567', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body).toMatchObject({ user: { phone: '+2348031234567', tier: 0, hasPin: false } });
});

test('the text is one SMS, with the code as its only long number', async () => {
  const phone = world.newPhone();
  await request(phone);
  const [sms] = await world.sms(phone);
  expect(sms!.text.match(/\d{2,}/g)).toEqual([expect.stringMatching(/^\d{6}$/)]);
  expect(sms!.text.length).toBeLessThanOrEqual(160);
});

test('a code works once, even when sent ten times together', async () => {
  const phone = world.newPhone();
  const code = await askForCode(world, phone);
  expect(tally(await inParallel(10, () => verify(phone, code)))).toEqual({ ok: 1, wrong_code: 9 });
});

test('a code works only for its own number', async () => {
  const code = await askForCode(world, world.newPhone());
  expect((await verify(world.newPhone(), code)).error?.code).toBe('wrong_code');
});

test('a code lasts five minutes', async () => {
  const [early, late] = [world.newPhone(), world.newPhone()];
  const [earlyCode, lateCode] = [await askForCode(world, early), await askForCode(world, late)];
  await world.advance(4.5 * MINUTE);
  expect((await verify(early, earlyCode)).status).toBe(200);
  await world.advance(0.5 * MINUTE);
  expect((await verify(late, lateCode)).error).toMatchObject({
    code: 'wrong_code',
    message: expect.stringContaining('expired'),
  });
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
  const phone = world.newPhone();
  const code = await askForCode(world, phone);
  await inParallel(wrongTries, () => verify(phone, otherThan(code)));
  expect((await verify(phone, code)).status).toBe(status);
});

test('100 wrong codes at once get five tries', async () => {
  const phone = world.newPhone();
  const code = await askForCode(world, phone);
  const answers = await inParallel(100, () => verify(phone, otherThan(code)));
  expect(tally(answers)).toEqual({ wrong_code: 100 });
  expect(
    answers
      .map(({ error }) => error?.triesLeft)
      .filter(Boolean)
      .sort(),
  ).toEqual([1, 2, 3, 4]);
  expect((await verify(phone, code)).error?.code).toBe('wrong_code');
});

test('a late SMS still works after a resend, and using it ends the newer code', async () => {
  const phone = world.newPhone();
  const first = await askForCode(world, phone);
  const second = await askForCode(world, phone);
  expect((await verify(phone, first)).status).toBe(200);
  expect((await verify(phone, second)).error?.code).toBe('wrong_code');
});

test('a number gets five codes in any hour', async () => {
  const phone = world.newPhone();
  await request(phone);
  await world.advance(40 * MINUTE);
  expect(tally(await inParallel(20, () => request(phone)))).toEqual({ ok: 4, rate_limited: 16 });
  expect((await request(phone)).error?.message).toBe(
    'We can send 5 codes an hour. Try again in 20 min.',
  );

  await world.advance(20 * MINUTE);
  expect(tally(await inParallel(3, () => request(phone)))).toEqual({ ok: 1, rate_limited: 2 });
  expect(await world.sms(phone)).toHaveLength(6);
});

test('a code that the gateway did not take costs none of the five', async () => {
  const phone = world.newPhone();
  const send = vi.spyOn(world.ctx.sms, 'send').mockRejectedValueOnce(new Error('gateway down'));
  expect((await request(phone)).error?.code).toBe('service_unavailable');
  send.mockRestore();
  expect(tally(await inParallel(5, () => request(phone)))).toEqual({ ok: 5 });
});

test('replies are the same with and without an account', async () => {
  const repliesFor = async (phone: string) => [
    (await request(phone)).body,
    (await verify(phone, otherThan(await world.code(phone)))).body,
  ];
  const ada = await world.signUp({ tier: 0 });
  expect(await repliesFor(ada.phone)).toEqual(await repliesFor(world.newPhone()));
});

describe('a code that was redeemed with a clientId', () => {
  async function redeemNewCode() {
    const [phone, clientId] = [world.newPhone(), randomUUID()];
    const code = await askForCode(world, phone);
    const { body } = await verify(phone, code, clientId);
    return { phone, code, clientId, lostToken: body.token };
  }

  test('lets that client retry, which replaces the session whose token was lost', async () => {
    const { phone, code, clientId, lostToken } = await redeemNewCode();
    const { body } = await verify(phone, code, clientId);
    expect(await world.withToken(body.token).call(routes.getMe)).toMatchObject({ phone });
    expect((await world.withToken(lostToken).attempt(routes.getMe)).status).toBe(401);
  });

  test('is refused to any other client', async () => {
    const { phone, code } = await redeemNewCode();
    expect(tally([await verify(phone, code), await verify(phone, code, randomUUID())])).toEqual({
      wrong_code: 2,
    });
  });

  test('still expires after five minutes', async () => {
    const { phone, code, clientId } = await redeemNewCode();
    await world.advance(5 * MINUTE);
    expect((await verify(phone, code, clientId)).error?.code).toBe('wrong_code');
  });
});
