import type { IncomingHttpHeaders } from 'node:http';
import type { BankAccount } from '@zagaye/contract';
import { describe, expect, test } from 'vitest';
import { newReference } from '../../../server/src/platform/reference';
import type { IdentityRegistry } from '../../../server/src/ports/identity';
import type { Partner } from '../../../server/src/ports/partner';

/** The adapters under test, and the levers of the sandbox that they point at. */
interface Sandbox {
  partner: Partner;
  identity: IdentityRegistry;
  /** Every webhook so far, as it arrived. */
  webhooks: { rawBody: Buffer; headers: IncomingHttpHeaders }[];
  outsideAccount: BankAccount;
  missingAccount: BankAccount;
  addPerson(legalName: string, dateOfBirth: string): Promise<{ bvn: string; nin: string }>;
  payIn(accountNumber: string, amountKobo: number, feeKobo?: number): Promise<unknown>;
  charge(accountNumber: string, amountKobo: number): Promise<unknown>;
  faultNextTransfer(fault: string): Promise<unknown>;
  faultNextOpening(fault: 'pending' | 'unavailable'): Promise<unknown>;
  faultNextCheck(fault: 'pending' | 'unavailable'): Promise<unknown>;
  setDown(down: boolean): Promise<unknown>;
  /** Returns once everything pending has finished and been told. */
  finishPending(): Promise<unknown>;
}

/** What any partner's adapters must do. */
export function describeConformance(sandbox: () => Sandbox) {
  const partner = () => sandbox().partner;
  const events = () =>
    sandbox().webhooks.map(({ rawBody, headers }) => partner().readWebhook(rawBody, headers));
  const open = () => partner().openAccount({ reference: newReference(), name: 'A circle' });

  async function readToEnd(from = null) {
    const { lines, cursor } = await partner().readStatement(from);
    if (lines.length === 0) return { lines, cursor: from };
    const rest = await readToEnd(cursor);
    return { lines: [...lines, ...rest.lines], cursor: rest.cursor };
  }

  /** An order for 300 kobo, from an account that holds 1,000 to an empty one. */
  async function prepareTransfer(fault?: string) {
    const [from, to] = [await open(), await open()];
    await sandbox().payIn(from.accountNumber, 1_000);
    if (fault) await sandbox().faultNextTransfer(fault);
    const refs = [from.accountRef, to.accountRef];
    const reference = newReference();
    return {
      reference,
      order: {
        reference,
        fromAccountRef: refs[0],
        to: { accountRef: refs[1] },
        amountKobo: 300,
        narration: 'Rice',
      },
      balances: () =>
        partner()
          .readBalances(refs)
          .then((found) => refs.map((ref) => found[ref])),
    };
  }

  describe('accounts', () => {
    test('a repeated reference opens one account', async () => {
      const request = { reference: newReference(), name: 'A circle' };
      const [first, second] = await Promise.all([1, 2].map(() => partner().openAccount(request)));
      expect(first).toMatchObject({
        status: 'open',
        accountNumber: expect.stringMatching(/^\d{10}$/),
      });
      expect(second).toEqual(first);
    });

    test('an opening can fail, then be pending, then finish by webhook', async () => {
      const request = { reference: newReference(), name: 'A circle' };
      await sandbox().faultNextOpening('unavailable');
      await expect(partner().openAccount(request)).rejects.toThrow();
      await sandbox().faultNextOpening('pending');
      expect(await partner().openAccount(request)).toEqual({ status: 'pending' });

      await sandbox().finishPending();
      const opening = await partner().openAccount(request);
      expect(opening.status).toBe('open');
      expect(events()).toContainEqual({ type: 'account', reference: request.reference, opening });
    });

    test('names the holder of an account at a listed bank, or nobody', async () => {
      const { outsideAccount, missingAccount } = sandbox();
      expect((await partner().listBanks()).map(({ code }) => code)).toContain(
        outsideAccount.bankCode,
      );
      expect(await partner().findAccountName(outsideAccount)).toMatch(/\w+ \w+/);
      expect(await partner().findAccountName(missingAccount)).toBeNull();
    });
  });

  describe('transfers', () => {
    test('a reference is carried out once, and a repeat is never a failure', async () => {
      const { order, balances } = await prepareTransfer();
      const answers = await Promise.all([1, 2, 3, 4, 5].map(() => partner().transfer(order)));
      expect(answers).toContain('succeeded');
      expect(answers).not.toContain('failed');
      expect(await balances()).toEqual([700, 300]);
    });

    test('one beyond the balance fails', async () => {
      const { order, balances } = await prepareTransfer();
      expect(await partner().transfer({ ...order, amountKobo: 1_001 })).toBe('failed');
      expect(await balances()).toEqual([1_000, 0]);
    });

    test('money can leave for another bank', async () => {
      const { order, balances } = await prepareTransfer();
      expect(await partner().transfer({ ...order, to: sandbox().outsideAccount })).toBe(
        'succeeded',
      );
      expect(await balances()).toEqual([700, 0]);
    });

    test.for([
      { fault: 'decline', answer: 'failed', found: 'failed', moved: 0 },
      { fault: 'drop_request', answer: 'unknown', found: 'not_found', moved: 0 },
      { fault: 'rate_limit', answer: 'unknown', found: 'not_found', moved: 0 },
      { fault: 'drop_reply', answer: 'unknown', found: 'succeeded', moved: 300 },
      { fault: 'stall', answer: 'unknown', found: 'succeeded', moved: 300 },
    ])('$fault is $answer, and a look-up says $found', async ({ fault, answer, found, moved }) => {
      const { order, reference, balances } = await prepareTransfer(fault);
      expect(await partner().transfer(order)).toBe(answer);
      expect(await partner().isAvailable()).toBe(true);
      expect(await partner().findTransfer(reference)).toBe(found);
      expect(await balances()).toEqual([1_000 - moved, moved]);
    });

    test.for([
      { fault: 'pending', answer: 'pending', status: 'succeeded', moved: 300 },
      { fault: 'pending_decline', answer: 'pending', status: 'failed', moved: 0 },
      { fault: 'reverse', answer: 'succeeded', status: 'reversed', moved: 0 },
    ])(
      '$answer can turn $status, and a webhook says so',
      async ({ fault, answer, status, moved }) => {
        const { order, reference, balances } = await prepareTransfer(fault);
        expect(await partner().transfer(order)).toBe(answer);
        await sandbox().finishPending();
        expect(events()).toContainEqual({ type: 'transfer', reference, status });
        expect(await partner().findTransfer(reference)).toBe(status);
        expect(await balances()).toEqual([1_000 - moved, moved]);
      },
    );

    test('an outage is neither a failure nor "not found", and its end is noticed', async () => {
      const { order, reference, balances } = await prepareTransfer();
      await sandbox().setDown(true);
      expect(await partner().transfer(order)).toBe('unknown');
      expect(await partner().findTransfer(reference)).toBe('unknown');
      await expect(balances()).rejects.toThrow();
      expect(await partner().isAvailable()).toBe(false);
      await sandbox().setDown(false);
      expect(await partner().isAvailable()).toBe(true);
    });
  });

  describe('what the partner tells', () => {
    test('the statement has each settled movement once, oldest first, as its webhook had it', async () => {
      const { cursor } = await readToEnd();
      const { accountRef, accountNumber } = await open();
      await sandbox().payIn(accountNumber, 1_000, 50);
      await sandbox().charge(accountNumber, 5_000);
      const told = events().slice(-2);
      const { order, reference } = await prepareTransfer();
      await partner().transfer(order);

      const { lines } = await readToEnd(cursor);
      expect(lines).toMatchObject([
        { type: 'inflow', status: 'succeeded', accountRef, amountKobo: 1_000, feeKobo: 50 },
        { type: 'charge', accountRef, amountKobo: 5_000 },
        { type: 'inflow' },
        { type: 'transfer', reference, status: 'succeeded' },
      ]);
      expect(lines.slice(0, 2)).toEqual(told);
      expect(await partner().readBalances([accountRef])).toEqual({ [accountRef]: -4_050 });
    });

    test('an altered or unsigned webhook is no event', async () => {
      await sandbox().payIn((await open()).accountNumber, 1_000);
      const { rawBody, headers } = sandbox().webhooks.at(-1);
      const altered = Buffer.from(rawBody.toString().replace('1000', '9000'));
      expect(partner().readWebhook(rawBody, headers)).toMatchObject({ amountKobo: 1_000 });
      expect(partner().readWebhook(altered, headers)).toBeNull();
      expect(partner().readWebhook(rawBody, {})).toBeNull();
    });
  });

  describe('identity', () => {
    const born = '1988-02-29';
    const check = (kind, number, dateOfBirth = born, reference = newReference()) =>
      sandbox().identity.check({ reference, kind, number, dateOfBirth });

    test("one person's BVN and NIN name the same person, given the date of birth", async () => {
      const { bvn, nin } = await sandbox().addPerson('Ada Obi', born);
      const namesake = await sandbox().addPerson('Ada Obi', born);
      const verdict = await check('bvn', bvn);
      expect(verdict).toMatchObject({ status: 'matched', legalName: 'Ada Obi' });
      expect(await check('nin', nin)).toEqual(verdict);
      expect(await check('nin', namesake.nin)).not.toEqual(verdict);
      expect(await check('bvn', bvn, '1988-03-01')).toEqual({ status: 'mismatched' });
      expect(await check('bvn', nin)).toEqual({ status: 'mismatched' });
    });

    test('an unavailable registry is not a mismatch, and a pending check finishes', async () => {
      const { bvn } = await sandbox().addPerson('Ada Obi', born);
      const reference = newReference();
      await sandbox().faultNextCheck('unavailable');
      await expect(check('bvn', bvn, born, reference)).rejects.toThrow();
      expect(await sandbox().identity.findCheck(reference)).toBeNull();

      await sandbox().faultNextCheck('pending');
      expect(await check('bvn', bvn, born, reference)).toEqual({ status: 'pending' });
      await sandbox().finishPending();
      const verdict = await sandbox().identity.findCheck(reference);
      expect(verdict.status).toBe('matched');
      expect(events()).toContainEqual({ type: 'identity', reference, verdict });
    });
  });
}
