import { BankAccount, day, name } from '@zagaye/contract';
import { type RequestHandler, Router } from 'express';
import { z } from 'zod';
import { newReference } from '../../../server/src/platform/reference';
import { notFound, Refusal } from '../../../server/src/platform/refusal';
import type { Course } from '../bank/books';
import { ServiceFault, TransferFault, WebhookFault } from '../bank/faults';
import type { PracticeBank } from '../bank/practice-bank';

const elevenDigits = z.string().regex(/^\d{11}$/, 'A BVN or NIN has 11 digits');
const Identity = z.object({
  legalName: name,
  dateOfBirth: day,
  bvn: elevenDigits.optional(),
  nin: elevenDigits.optional(),
});

const Posting = z.object({
  accountNumber: BankAccount.shape.accountNumber,
  amountKobo: z.int().positive(),
  deliveries: z.int().min(0).max(100).default(1),
});
const Inflow = Posting.extend({
  feeKobo: z.int().nonnegative().default(0),
  senderName: name.default('Practice transfer'),
  pending: z.boolean().default(false),
}).refine((inflow) => inflow.feeKobo <= inflow.amountKobo, "The fee can't be above the amount");
const Charge = Posting.extend({ description: name.default('Stamp duty') });

/** Puts the request's faults in place of those still waiting. */
const replaceQueue =
  <Fault>(queue: Fault[], fault: z.ZodType<Fault>, first?: () => Promise<void>): RequestHandler =>
  async ({ body }, response) => {
    const { next } = z.object({ next: z.array(fault) }).parse(body);
    await first?.();
    queue.splice(0, queue.length, ...next);
    response.json({ next });
  };

/** The console's controls over the practice bank and its registry. */
export function bankRoutes(bank: PracticeBank, settle: () => Promise<void>) {
  const { faults, accounts, books, registry, webhooks } = bank;

  async function postingTo(accountNumber: string) {
    const accountRef = await accounts.findRef(accountNumber);
    if (!accountRef) throw notFound('account');
    return { id: newReference(), accountRef };
  }

  return (
    Router()
      .post('/identities', async ({ body }, response) => {
        const { legalName, dateOfBirth, bvn, nin } = Identity.parse(body);
        const numbers = await registry.addPerson(legalName, dateOfBirth, bvn, nin);
        if (!numbers) throw new Refusal('already_used', 'Someone has that BVN or NIN.');
        response.json(numbers);
      })
      .post('/bank/inflow', async ({ body }, response) => {
        const { accountNumber, deliveries, pending, ...details } = Inflow.parse(body);
        const posting = await postingTo(accountNumber);
        const course: Course = pending
          ? { status: 'pending', later: { status: 'succeeded', at: bank.afterDelay() } }
          : { status: 'succeeded' };
        await webhooks.send((await books.receive({ ...posting, ...details }, course))!, deliveries);
        response.json({ reference: posting.id });
      })
      .post('/bank/charge', async ({ body }, response) => {
        const { accountNumber, deliveries, ...details } = Charge.parse(body);
        const posting = await postingTo(accountNumber);
        await webhooks.send((await books.charge({ ...posting, ...details }))!, deliveries);
        response.json({ reference: posting.id });
      })
      .post('/bank/reverse', async ({ body }, response) => {
        const typed = z.object({ reference: z.string() }).parse(body).reference;
        // Receipts print a reference in groups of capitals.
        const reference = typed.replace(/[^a-z0-9]/gi, '').toLowerCase();
        const told = await books.reverse(reference);
        if (!told) throw notFound('successful transfer or inflow');
        await webhooks.send(told);
        response.json({ reference });
      })
      .post('/bank/down', ({ body }, response) => {
        faults.down = z.object({ down: z.boolean() }).parse(body).down;
        response.json({ down: faults.down });
      })
      // Settled first, or the fee of an earlier payment could meet a fault meant for the next one.
      .post('/bank/faults', replaceQueue(faults.transfers, TransferFault, settle))
      .post('/bank/webhooks', replaceQueue(faults.webhooks, WebhookFault))
      .post('/bank/openings', replaceQueue(faults.openings, ServiceFault))
      .post('/identities/faults', replaceQueue(faults.identityChecks, ServiceFault))
  );
}
