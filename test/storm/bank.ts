import pg from 'pg';
import { BANK_CREDENTIALS } from '../../dev/server/bank/terms';
import { createHttpClient } from '../../dev/server/client/http';
import type { InflowDetails } from '../../dev/server/client/member';
import type { Stage } from './phone';

export interface Account {
  accountRef: string;
  accountNumber: string;
}

export const PLATFORM_REF = BANK_CREDENTIALS.platformAccountRef;

/** Plain SQL on the storm's database, which also holds the practice bank's books. */
export function openDatabase(connectionString: string) {
  const pool = new pg.Pool({ connectionString, max: 1, allowExitOnIdle: true });
  // Dropping the database ends the idle connection.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.setTypeParser(pg.types.builtins.INT8, Number);
    client.setTypeParser(pg.types.builtins.NUMERIC, Number);
  });
  return async <Row extends pg.QueryResultRow>(text: string, ...values: unknown[]) =>
    (await pool.query<Row>(text, values)).rows;
}

/** What happens at the bank without Zagaye asking. */
export function createBank({ cluster, journal }: Stage) {
  const post = (path: string, body: object) =>
    cluster.requestConsole<{ reference: string }>('POST', path, body);

  return {
    async payIn(account: Account, amountKobo: number, details: InflowDetails = {}) {
      const { accountRef, accountNumber } = account;
      const { reference } = await post('/bank/inflow', { accountNumber, amountKobo, ...details });
      journal.postings.set(reference, { accountRef, kobo: amountKobo - (details.feeKobo ?? 0) });
      journal.count('inflow', details.pending ? 'processing' : 'succeeded');
    },
    async charge({ accountRef, accountNumber }: Account, amountKobo: number, bearer = accountRef) {
      const { reference } = await post('/bank/charge', { accountNumber, amountKobo });
      journal.postings.set(reference, { accountRef: bearer, kobo: -amountKobo });
      journal.count('charge', 'succeeded');
    },
    async reverse(reference: string) {
      const { error } = await createHttpClient(cluster.consoleUrl).request('/bank/reverse', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ reference }),
      });
      journal.count('reversal', error?.code ?? 'succeeded');
    },
  };
}
