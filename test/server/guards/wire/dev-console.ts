import { expect, test } from 'vitest';
import { callConsole, PIN, signUp } from './client';

export function testDevConsole() {
  test('its page is at /', async () => {
    expect(await callConsole('GET /')).toMatch(/^<!doctype html>/i);
  });

  test('GET /sms lists what a number was sent', async () => {
    const { phone } = await signUp({ verified: false });
    expect(await callConsole(`GET /sms?phone=${phone}`)).toEqual({
      items: [{ to: phone, text: expect.stringMatching(/\d{6}/) }],
    });
  });

  test('GET /mail lists what an address was sent', async () => {
    const [{ call }, email] = [await signUp({ verified: false }), 'ada@example.com'];
    await call('POST /me/email/code', { email, pin: PIN });
    expect(await callConsole(`GET /mail?email=${email}`)).toMatchObject({
      items: [{ to: email, text: expect.stringMatching(/\d{6}/) }],
    });
  });

  test('an inflow is credited once, less its fee', async () => {
    const { call, accountNumber } = await signUp();
    await callConsole('POST /bank/inflow', {
      accountNumber,
      amountKobo: 100_000,
      feeKobo: 5_000,
      deliveries: 3,
    });
    expect((await call('GET /wallet')).balanceKobo).toBe(95_000);
  });

  test.for([
    ['decline', 'failed', 'failed'],
    ['drop_request', 'processing', 'succeeded'],
    // Its webhook can settle it before the reply is written.
    ['drop_reply', 'processing|succeeded', 'succeeded'],
    ['pending', 'processing', 'succeeded'],
    ['reverse', 'succeeded', 'reversed'],
    ['rate_limit', 'processing', 'succeeded'],
  ])(
    'with the fault %s, a payment is %s and a minute later %s',
    async ([fault, firstState, finalState]) => {
      const [payer, receiver] = await Promise.all([signUp({ balanceKobo: 500 }), signUp()]);
      await callConsole('POST /bank/faults', { next: [fault] });

      const { id, state } = await payer.pay('transfer', { userId: receiver.id }, 500);
      await callConsole('POST /clock', { advanceSeconds: 60 });

      expect(state).toBeOneOf(firstState.split('|'));
      expect((await payer.call(`GET /payments/${id}`)).state).toBe(finalState);
    },
  );

  test('GET /audit finds no problems', async () => {
    expect(await callConsole('GET /audit')).toEqual({ problems: [] });
  });
}
