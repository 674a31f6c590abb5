import { BANK_CREDENTIALS } from '../../dev/server/bank/terms';
import { createHttpClient } from '../../dev/server/client/http';
import type { InflowDetails } from '../../dev/server/client/member';
import type { Runtime } from './runtime';

export interface Account {
  accountRef: string;
  accountNumber: string;
}

export const PLATFORM_REF = BANK_CREDENTIALS.platformAccountRef;

/** Triggers bank-initiated movements and records them in the journal. */
export function createBankClient({ cluster, journal }: Runtime) {
  const postMovement = (path: string, body: object) =>
    cluster.requestConsole<{ reference: string }>('POST', path, body);

  return {
    async createInflow(account: Account, amountKobo: number, details: InflowDetails = {}) {
      const { accountRef, accountNumber } = account;
      const inflow = { accountNumber, amountKobo, ...details };
      const { reference } = await postMovement('/bank/inflow', inflow);
      journal.postings.set(reference, { accountRef, kobo: amountKobo - (details.feeKobo ?? 0) });
      journal.recordOutcome('inflow', details.pending ? 'processing' : 'succeeded');
    },
    /** `bearerRef` is the account that is expected to bear the charge in the end. */
    async createCharge(account: Account, amountKobo: number, bearerRef = account.accountRef) {
      const charge = { accountNumber: account.accountNumber, amountKobo };
      const { reference } = await postMovement('/bank/charge', charge);
      journal.postings.set(reference, { accountRef: bearerRef, kobo: -amountKobo });
      journal.recordOutcome('charge', 'succeeded');
    },
    async reverseMovement(reference: string) {
      const { error } = await createHttpClient(cluster.consoleUrl).request('/bank/reverse', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ reference }),
      });
      journal.recordOutcome('reversal', error?.code ?? 'succeeded');
    },
  };
}
