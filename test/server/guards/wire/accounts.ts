import { expect, test } from 'vitest';
import {
  callAsGuest,
  createCaller,
  createPhone,
  expectError,
  expectModel,
  PIN,
  signIn,
  signUp,
} from './client';

export function testAccounts() {
  test('GET /health answers 200', async () => {
    expect(await callAsGuest('GET /health')).toEqual({});
  });

  test('a new number gets a token and a User', async () => {
    const phone = createPhone();
    const { token, user } = await signIn(phone);

    expectModel(user, 'User', {
      phone,
      tier: 0,
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
    });
    expect(await createCaller(token)('GET /me')).toEqual(user);
    expect(user).not.toHaveProperty('pinHash');
  });

  test('an account with a PIN must unlock', async () => {
    const { id, phone } = await signUp({ verified: false });
    const reply = await signIn(phone);

    expect(reply).toEqual({ token: expect.any(String), needsPin: true });
    expectModel(await createCaller(reply.token)('POST /auth/unlock', { pin: PIN }), 'User', { id });
  });

  test('PATCH /me returns the User', async () => {
    const { call } = await signUp({ verified: false });
    expectModel(await call('PATCH /me', { displayName: 'Bọ́lá' }), 'User', { displayName: 'Bọ́lá' });
  });

  test('DELETE /me takes the PIN that PUT /me/pin set', async () => {
    const { call } = await signUp({ verified: false });
    await call('PUT /me/pin', { pin: '1470', currentPin: PIN });

    await expectError(call('DELETE /me', { pin: PIN }), 403, 'wrong_pin');
    await call('DELETE /me', { pin: '1470' });
    await expectError(call('GET /me'), 401, 'unauthenticated');
  });

  test('a BVN gives tier 1, and a NIN tier 2', async () => {
    const { call, identity } = await signUp({ verified: false });
    expect(await call('POST /me/verification', { ...identity, nin: undefined })).toEqual({
      status: 'verified',
      tier: 1,
    });
    expect(await call('POST /me/verification', identity)).toEqual({ status: 'verified', tier: 2 });
  });

  test('invalid_phone', () =>
    expectError(callAsGuest('POST /auth/otp', { phone: '+44 7700 900123' }), 400, 'invalid_phone'));

  test('invalid_input', () =>
    expectError(callAsGuest('POST /auth/verify', { phone: createPhone() }), 400, 'invalid_input'));

  test('wrong_code', () =>
    expectError(
      callAsGuest('POST /auth/verify', { phone: createPhone(), code: '000000' }),
      400,
      'wrong_code',
    ));

  test('rate_limited', async () => {
    const phone = createPhone();
    for (let count = 0; count < 5; count++) await callAsGuest('POST /auth/otp', { phone });
    await expectError(callAsGuest('POST /auth/otp', { phone }), 429, 'rate_limited');
  });

  test('pin_locked has `until`', async () => {
    const { call } = await signUp({ verified: false });
    const sendWrongPin = () => call('DELETE /me', { pin: '0000' });
    for (let count = 0; count < 4; count++) await expectError(sendWrongPin(), 403, 'wrong_pin');
    await expectError(sendWrongPin(), 423, 'pin_locked', { until: expect.any(String) });
  });

  test('deletion_blocked has `reasons`', async () => {
    const { call } = await signUp({ balanceKobo: 10_000 });
    await expectError(call('DELETE /me', { pin: PIN }), 409, 'deletion_blocked', {
      reasons: [expect.stringContaining('₦100')],
    });
  });
}
