import path from 'node:path';
import { DAY_MS, ERROR_STATUS, SECOND_MS } from '@zagaye/contract';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { notFound, Refusal, toApiError } from '../../../server/src/platform/refusal';
import type { PracticeBank } from '../bank/practice-bank';
import { protocolRoutes } from '../bank/protocol-routes';
import { BANK_PATH } from '../bank/terms';
import type { MovableClock } from '../clock';
import { TEST_LOGINS } from '../seed/cast';
import { bankRoutes } from './bank-routes';
import { inboxRoutes } from './inbox-routes';

interface ConsoleParts {
  bank: PracticeBank;
  clock: MovableClock;
  log: Logger;
  settle(): Promise<void>;
  audit(): Promise<string[]>;
}

const TEN_YEARS_SECONDS = (3_653 * DAY_MS) / SECOND_MS;
const Advance = z.object({ advanceSeconds: z.number().min(0).max(TEN_YEARS_SECONDS).default(0) });

// A web page elsewhere can point its own host name at this machine.
const loopbackNamesOnly: RequestHandler = (request, _response, next) => {
  if (request.hostname === 'localhost' || request.hostname === '127.0.0.1') return next();
  throw new Refusal('forbidden', 'Open the console at localhost.');
};

function asRefusal(thrown: Error & { status?: number }) {
  if (thrown instanceof z.ZodError) return new Refusal('invalid_input', z.prettifyError(thrown));
  const unreadable = thrown.status !== undefined && thrown.status < 500;
  return unreadable ? new Refusal('invalid_input', thrown.message) : thrown;
}

/** Everything on the console's port: the bank's protocol, the inboxes, the controls and their page. */
export function createConsoleApp({ bank, clock, log, settle, audit }: ConsoleParts) {
  const sendError: ErrorRequestHandler = (thrown, _request, response, next) => {
    if (response.headersSent) return next(thrown);
    const error = toApiError(asRefusal(thrown), log);
    response.status(ERROR_STATUS[error.code]).json({ error });
  };

  return express()
    .set('etag', false)
    .use(loopbackNamesOnly, express.json())
    .use(BANK_PATH, protocolRoutes(bank))
    .use('/sms', inboxRoutes())
    .use('/mail', inboxRoutes())
    .use(bankRoutes(bank, settle))
    .get('/clock', (_request, response) => {
      response.json({ now: clock.now() });
    })
    .post('/clock', async ({ body }, response) => {
      await clock.advance(Advance.parse(body).advanceSeconds * SECOND_MS);
      await settle();
      response.json({ now: clock.now() });
    })
    .get('/audit', async (_request, response) => {
      response.json({ problems: await audit() });
    })
    .get('/logins', (_request, response) => {
      response.json({ items: Object.values(TEST_LOGINS) });
    })
    .use(express.static(path.join(__dirname, 'page')))
    .use(() => {
      throw notFound('page');
    })
    .use(sendError);
}
