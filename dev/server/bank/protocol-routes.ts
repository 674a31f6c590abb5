import { BankAccount } from '@zagaye/contract';
import { type RequestHandler, Router } from 'express';
import { z } from 'zod';
import { Refusal } from '../../../server/src/platform/refusal';
import type { Course } from './books';
import type { Faults } from './faults';
import { holderOf, OTHER_BANKS } from './other-banks';
import type { PracticeBank } from './practice-bank';
import { BANK_CREDENTIALS } from './terms';

const reference = z.string().min(1).max(100);

const Opening = z.object({ reference, name: z.string().min(1), personRef: z.string().optional() });
const Transfer = z.object({
  reference: z.string().regex(/^[a-z0-9]{16,30}$/),
  fromAccountRef: z.string(),
  to: z.object({ accountRef: z.string() }).or(BankAccount),
  amountKobo: z.int().positive(),
  narration: z.string(),
});
const IdentityCheck = z.object({
  reference,
  kind: z.enum(['bvn', 'nin']),
  number: z.string().regex(/^\d{11}$/),
  dateOfBirth: z.iso.date(),
});
const StatementQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});
const BalancesQuery = z.object({ accountRefs: z.array(z.string()).max(500) });

const unavailable = () => new Refusal('service_unavailable', 'The bank is not available.');

function courseOf(fault: Faults['transfers'][number] | undefined, at: Date): Course {
  switch (fault) {
    case 'decline':
      return { status: 'failed' };
    case 'pending':
      return { status: 'pending', later: { status: 'succeeded', at } };
    case 'pending_decline':
      return { status: 'pending', later: { status: 'failed', at } };
    case 'reverse':
      return { status: 'succeeded', later: { status: 'reversed', at } };
    default:
      return { status: 'succeeded' };
  }
}

const transferHandler =
  (bank: PracticeBank): RequestHandler =>
  async (request, response) => {
    const order = Transfer.parse(request.body);
    const fault = bank.faults.transfers.shift();
    if (fault === 'drop_request') return void request.socket.destroy();
    if (fault === 'rate_limit') throw new Refusal('rate_limited', 'Too many transfers.');

    const hasPayee = 'accountRef' in order.to || holderOf(order.to) !== null;
    const course = courseOf(hasPayee ? fault : 'decline', bank.afterDelay());
    const told = await bank.books.transfer(order, course);
    if (!told) throw new Refusal('already_used', 'That reference has been used.');

    if (fault === 'webhook_first') await bank.webhooks.send(told);
    if (fault === 'drop_reply') request.socket.destroy();
    else if (fault !== 'stall') response.json({ status: told.status });
  };

/** The bank's side of docs/partner-protocol.md. */
export function protocolRoutes(bank: PracticeBank) {
  const { faults, accounts, books, registry } = bank;

  function meetFault(queue: Faults['openings']) {
    const fault = queue.shift();
    if (fault === 'unavailable') throw unavailable();
    return { pendingUntil: fault === 'pending' ? bank.afterDelay() : undefined };
  }

  return Router()
    .use((request, _response, next) => {
      if (faults.down) throw unavailable();
      if (request.headers.authorization !== `Bearer ${BANK_CREDENTIALS.apiKey}`) {
        throw new Refusal('unauthenticated', 'The API key is wrong.');
      }
      next();
    })
    .post('/transfers', transferHandler(bank))
    .get('/transfers/:reference', async ({ params }, response) => {
      response.json({ status: (await books.statusOf(params.reference)) ?? 'not_found' });
    })
    .get('/health', (_request, response) => {
      response.json({});
    })
    .post('/accounts', async ({ body }, response) => {
      const opening = Opening.parse(body);
      const { pendingUntil } = meetFault(faults.openings);
      response.json(await accounts.open(opening.reference, opening.name, pendingUntil));
    })
    .get('/banks', (_request, response) => {
      response.json({ banks: OTHER_BANKS });
    })
    .post('/name-checks', ({ body }, response) => {
      response.json({ name: holderOf(BankAccount.parse(body)) });
    })
    .get('/statement', async ({ query }, response) => {
      response.json(await books.statement(StatementQuery.parse(query).cursor ?? null));
    })
    .post('/balances', async ({ body }, response) => {
      response.json({ balances: await accounts.balances(BalancesQuery.parse(body).accountRefs) });
    })
    .post('/identity-checks', async ({ body }, response) => {
      const check = IdentityCheck.parse(body);
      response.json(await registry.check(check, meetFault(faults.identityChecks).pendingUntil));
    })
    .get('/identity-checks/:reference', async ({ params }, response) => {
      response.json((await registry.findCheck(params.reference)) ?? { status: 'not_found' });
    });
}
