import type { Pool } from 'pg';
import { newReference } from '../../../server/src/platform/reference';
import type { AccountOpening, PartnerEvent } from '../../../server/src/ports/partner';
import { BANK_NAME } from './terms';

interface AccountRow {
  ref: string;
  opening_reference: string;
  number: string;
  balance_kobo: string;
  pending_until: Date | null;
}

const toOpening = (row: AccountRow): AccountOpening =>
  row.pending_until
    ? { status: 'pending' }
    : { status: 'open', accountRef: row.ref, accountNumber: row.number, bankName: BANK_NAME };

export const createAccounts = (pool: Pool) => ({
  async open(reference: string, name: string, pendingUntil?: Date) {
    const { rows } = await pool.query<AccountRow>(
      `insert into practice_bank.accounts (ref, opening_reference, name, pending_until)
       values ($1, $2, $3, $4)
       on conflict (opening_reference) do update set name = accounts.name
       returning *`,
      [`acct_${newReference()}`, reference, name, pendingUntil],
    );
    return toOpening(rows[0]!);
  },

  async finishDue(now: Date): Promise<PartnerEvent[]> {
    const { rows } = await pool.query<AccountRow>(
      `update practice_bank.accounts set pending_until = null where pending_until <= $1 returning *`,
      [now],
    );
    return rows.map((row) => ({
      type: 'account',
      reference: row.opening_reference,
      opening: toOpening(row),
    }));
  },

  async findRef(accountNumber: string) {
    const { rows } = await pool.query<AccountRow>(
      'select * from practice_bank.accounts where number = $1 and pending_until is null',
      [accountNumber],
    );
    return rows[0]?.ref;
  },

  async balances(refs: string[]) {
    const { rows } = await pool.query<AccountRow>(
      'select * from practice_bank.accounts where ref = any($1)',
      [refs],
    );
    return Object.fromEntries(rows.map((row) => [row.ref, Number(row.balance_kobo)]));
  },
});
