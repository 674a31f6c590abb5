import type { Pool } from 'pg';
import type { Movement, TransferOrder, TransferStatus } from '../../../server/src/ports/partner';

type Status = Exclude<TransferStatus, 'unknown'>;
type Told = Movement & { status: Status };
type Untold<Type> = Omit<Extract<Movement, { type: Type }>, 'type' | 'status'>;

/** How a movement starts, and what becomes of it. */
export interface Course {
  status: Status;
  later?: { status: Status; at: Date };
}

interface Entry {
  reference: string;
  fromRef?: string;
  toRef?: string;
  amountKobo: number;
}

const STATEMENT_PAGE_LINES = 200;

/** Each change is one call of a function in schema.sql, so no lock outlasts a round trip. */
export function createBooks(pool: Pool) {
  /** Null if the reference was seen before. */
  async function start(entry: Entry, event: object, { status, later }: Course) {
    const { reference, fromRef, toRef, amountKobo } = entry;
    const { rows } = await pool.query<{ told: Told | null }>({
      name: 'start_movement',
      text: 'select practice_bank.start_movement(row($1, $2, $3, $4, $5, $6, $7, $8)) as told',
      values: [reference, fromRef, toRef, amountKobo, event, status, later?.status, later?.at],
    });
    return rows[0]!.told;
  }

  async function change(reference: string, status: Status) {
    const { rows } = await pool.query<{ told: Told | null }>(
      'select practice_bank.change_movement($1, $2) as told',
      [reference, status],
    );
    return rows[0]!.told;
  }

  return {
    transfer(
      { reference, fromAccountRef: fromRef, to, amountKobo }: TransferOrder,
      course: Course,
    ) {
      const toRef = 'accountRef' in to ? to.accountRef : undefined;
      const event = { type: 'transfer', reference };
      return start({ reference, fromRef, toRef, amountKobo }, event, course);
    },

    receive(inflow: Untold<'inflow'>, course: Course) {
      const amountKobo = inflow.amountKobo - inflow.feeKobo;
      const entry = { reference: inflow.id, toRef: inflow.accountRef, amountKobo };
      return start(entry, { type: 'inflow', ...inflow }, course);
    },

    charge(charge: Untold<'charge'>) {
      const { id: reference, accountRef: fromRef, amountKobo } = charge;
      const event = { type: 'charge', ...charge };
      return start({ reference, fromRef, amountKobo }, event, { status: 'succeeded' });
    },

    /** Null unless the reference is of a successful transfer or inflow. */
    reverse: (reference: string) => change(reference, 'reversed'),

    async statusOf(reference: string) {
      const { rows } = await pool.query<{ status: Status }>(
        'select status from practice_bank.movements where reference = $1',
        [reference],
      );
      return rows[0]?.status;
    },

    async finishDue(now: Date): Promise<Movement[]> {
      const { rows } = await pool.query<{ reference: string; later_status: Status }>(
        `select reference, later_status from practice_bank.movements
         where later_at <= $1 order by later_at`,
        [now],
      );
      const changes = [];
      for (const row of rows) changes.push(await change(row.reference, row.later_status));
      return changes.filter((told) => told !== null);
    },

    async statement(cursor: string | null) {
      await pool.query('select practice_bank.number_statement()');
      const { rows } = await pool.query<{ position: string; line: Movement }>(
        `select position, line from practice_bank.statement
         where position > $1 order by position limit $2`,
        [cursor ?? 0, STATEMENT_PAGE_LINES],
      );
      return { lines: rows.map((row) => row.line), cursor: rows.at(-1)?.position ?? cursor };
    },
  };
}
