import { createHash, randomInt } from 'node:crypto';
import type { Pool } from 'pg';
import type { IdentityRegistry, IdentityVerdict } from '../../../server/src/ports/identity';
import type { PartnerEvent } from '../../../server/src/ports/partner';

type CheckRequest = Parameters<IdentityRegistry['check']>[0];

const NUMBER_DIGITS = 11;

const newNumber = () => String(randomInt(10 ** NUMBER_DIGITS)).padStart(NUMBER_DIGITS, '0');

// So that a search of the whole database for a leaked number finds only real leaks.
const hashOf = (number: string) => createHash('sha256').update(number).digest('base64');

/** The practice BVN and NIN registry. */
export function createRegistry(pool: Pool) {
  async function findCheck(reference: string): Promise<IdentityVerdict | undefined> {
    const { rows } = await pool.query<{ pending: boolean; ref: string | null; name: string }>(
      `select pending_until is not null as pending, people.ref, people.legal_name as name
       from practice_bank.identity_checks left join practice_bank.people on people.ref = person_ref
       where reference = $1`,
      [reference],
    );
    const [check] = rows;
    if (!check) return undefined;
    if (check.pending) return { status: 'pending' };
    if (!check.ref) return { status: 'mismatched' };
    return { status: 'matched', legalName: check.name, personRef: check.ref };
  }

  return {
    findCheck,

    async addPerson(legalName: string, dateOfBirth: string, bvn = newNumber(), nin = newNumber()) {
      const { rowCount } = await pool.query(
        `insert into practice_bank.people (legal_name, date_of_birth, bvn_hash, nin_hash)
         values ($1, $2, $3, $4) on conflict do nothing`,
        [legalName, dateOfBirth, hashOf(bvn), hashOf(nin)],
      );
      return rowCount ? { bvn, nin } : undefined;
    },

    async check({ reference, kind, number, dateOfBirth }: CheckRequest, pendingUntil?: Date) {
      const column = kind === 'bvn' ? 'bvn_hash' : 'nin_hash';
      await pool.query(
        `insert into practice_bank.identity_checks (reference, pending_until, person_ref)
         values ($1, $2, (select ref from practice_bank.people where ${column} = $3 and date_of_birth = $4))
         on conflict do nothing`,
        [reference, pendingUntil, hashOf(number), dateOfBirth],
      );
      return (await findCheck(reference))!;
    },

    async finishDue(now: Date): Promise<PartnerEvent[]> {
      const { rows } = await pool.query<{ reference: string }>(
        `update practice_bank.identity_checks set pending_until = null
         where pending_until <= $1 returning reference`,
        [now],
      );
      return Promise.all(
        rows.map(async ({ reference }) => ({
          type: 'identity' as const,
          reference,
          verdict: (await findCheck(reference))!,
        })),
      );
    },
  };
}
