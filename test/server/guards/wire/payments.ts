import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { expectError, expectModel, signUp } from './client';

export function testPayments() {
  let payer, receiver, unverified;
  beforeAll(async () => {
    payer = await signUp({ balanceKobo: 1_000_000 });
    receiver = await signUp();
    unverified = await signUp({ verified: false });
  });
  const transfer = (amountKobo, details = {}) =>
    payer.pay('transfer', { userId: receiver.id }, amountKobo, details);

  test('GET /wallet returns the Wallet', async () => {
    const { id, call } = await signUp({ balanceKobo: 30_000_100 });
    expectModel(await call('GET /wallet'), 'Wallet', {
      userId: id,
      status: 'open',
      balanceKobo: 30_000_000,
      heldKobo: 100,
    });
  });

  test('a quote by phone number has the legal name', async () => {
    const request = { purpose: 'transfer', recipient: { phone: receiver.phone }, amountKobo: 500 };
    expect(await payer.call('POST /payments/quote', request)).toMatchObject({
      amountKobo: 500,
      feeKobo: 0,
      totalKobo: 500,
      netKobo: 500,
      recipientName: 'Adaeze Obi',
    });
  });

  test('a transfer returns the final Payment', async () => {
    const idempotencyKey = randomUUID();
    const expected = {
      fromUserId: payer.id,
      toUserId: receiver.id,
      amountKobo: 500,
      state: 'succeeded',
      idempotencyKey,
    };
    expectModel(await transfer(500, { idempotencyKey, note: 'Lunch' }), 'Payment', expected);
  });

  test('a Payment is found by id, key and purpose', async () => {
    const payment = await transfer(500);
    expect(await receiver.call(`GET /payments/${payment.id}`)).toEqual(payment);
    expect(await payer.call(`GET /payments?idempotencyKey=${payment.idempotencyKey}`)).toEqual({
      items: [payment],
      nextCursor: null,
    });
    expect((await payer.call('GET /payments?purpose=funding')).items).toMatchObject([
      { purpose: 'funding' },
    ]);
  });

  test('a list pages newest first', async () => {
    const [older, newer] = [await transfer(100), await transfer(200)];
    const firstPage = await payer.call('GET /payments?limit=1');
    const secondPage = await payer.call(`GET /payments?cursor=${firstPage.nextCursor}&limit=1`);
    expect([...firstPage.items, ...secondPage.items]).toEqual([newer, older]);
  });

  test('an empty query parameter counts as left out', async () => {
    expect(await payer.call('GET /payments?cursor=&limit=&purpose=&idempotencyKey=')).toEqual(
      await payer.call('GET /payments'),
    );
  });

  test('payment:update carries the Payment', async () => {
    const socket = await receiver.connect();
    const payment = await transfer(500);
    expect(await socket.waitForEvent('payment:update', ({ id }) => id === payment.id)).toEqual(
      payment,
    );
  });

  test('a withdrawal takes a bank code and an account number', async () => {
    const payment = await payer.pay(
      'withdrawal',
      { bankCode: '058', accountNumber: '0123456789' },
      500,
    );
    expectModel(payment, 'Payment', { purpose: 'withdrawal', toUserId: null, state: 'succeeded' });
  });

  test('a repeated key returns the first Payment', async () => {
    const first = await transfer(500);
    expect(await transfer(500, { idempotencyKey: first.idempotencyKey })).toEqual(first);
  });

  test.for(['ajo_payout', 'funding', 'refund', 'charge'])('a client cannot start %s', (purpose) =>
    expectError(payer.pay(purpose, { userId: receiver.id }, 500), 400, 'invalid_input'),
  );

  test('key_reused', async () => {
    const { idempotencyKey } = await transfer(500);
    await expectError(transfer(600, { idempotencyKey }), 409, 'key_reused');
  });

  test('verification_required', () =>
    expectError(
      unverified.pay('transfer', { userId: receiver.id }, 500),
      403,
      'verification_required',
    ));

  test('limit_exceeded has `limitKobo`', () =>
    expectError(transfer(6_000_000), 422, 'limit_exceeded', { limitKobo: 5_000_000 }));

  test('insufficient_funds', () => expectError(transfer(2_000_000), 422, 'insufficient_funds'));

  test('recipient_unavailable', () =>
    expectError(
      payer.pay('transfer', { userId: unverified.id }, 500),
      422,
      'recipient_unavailable',
    ));
}
