import { naira, routes } from '@zagaye/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMember } from '../../../dev/server/client/member';
import { TEST_LOGINS } from '../../../dev/server/seed/cast';
import { listSnapshotVersions, readSnapshot } from '../../stored-data/snapshots';
import { startWorld } from '../../support/server/world';

describe.each(listSnapshotVersions())('a database written by %s', (version) => {
  const { sqlDump, expected } = readSnapshot(version);

  /** Restores the dump, migrates it by starting the current server, and signs its user in. */
  async function restoreAndSignIn() {
    const world = await startWorld({ sqlDump, startAt: new Date(expected.recordedAt) });
    onTestFinished(world.stop);
    const { phone, pin } = TEST_LOGINS.amaka;
    await world.guest.call(routes.requestCode, { phone });
    const code = await world.code(phone);
    const { token } = await world.guest.call(routes.verifyCode, { phone, code });
    const member = createMember(world.url, { token, pin });
    await member.call(routes.unlock, { pin });
    return { world, member };
  }

  test('returns the recorded responses', async () => {
    const { member } = await restoreAndSignIn();

    for (const { routeName, input, body } of expected.responses) {
      expect(await member.call(routes[routeName], input), routeName).toMatchObject(body);
    }
  });

  test('passes the audit', async () => {
    const { world } = await restoreAndSignIn();

    expect(await world.audit()).toEqual([]);
  });

  test('settles the payment that was pending', async () => {
    const { world, member } = await restoreAndSignIn();

    await world.advance(120);

    const payment = await member.call(routes.getPayment, { id: expected.pendingPaymentId });
    expect(payment.state).toBe('succeeded');
  });

  test('accepts a new payment', async () => {
    const { member } = await restoreAndSignIn();
    const recipient = { phone: TEST_LOGINS.kemi.phone };

    const payment = await member.pay({ purpose: 'transfer', recipient, amountKobo: naira(100) });

    expect(payment.state).toBe('succeeded');
  });
});
