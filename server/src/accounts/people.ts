import type { Person } from '@zagaye/contract';
import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { createLookup } from '../platform/lookup';
import { users } from './tables';

export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  photoUrl: users.photoUrl,
};

/** A user whom others can find: sign-up is finished, and the account is not deleted. */
export const isSignedUp = and(
  isNull(users.deletedAt),
  ne(users.displayName, ''),
  isNotNull(users.pinHash),
);

const selectPersonBy = (column: typeof users.id | typeof users.phone) =>
  createLookup((db) =>
    db
      .select(personColumns)
      .from(users)
      .where(and(eq(column, sql.placeholder('value')), isSignedUp)),
  );

const selectById = selectPersonBy(users.id);
const selectByPhone = selectPersonBy(users.phone);

const selectMany = statement((db) =>
  db
    .select(personColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')})`),
);

export async function findPerson(ctx: Context, userId: string): Promise<Person | undefined> {
  const [person] = await selectById(ctx, { value: userId });
  return person;
}

export async function findPersonByPhone(ctx: Context, e164: string): Promise<Person | undefined> {
  const [person] = await selectByPhone(ctx, { value: e164 });
  return person;
}

/** Deleted accounts are included, under the name that deletion gave them. */
export async function peopleById(ctx: Context, ids: string[]): Promise<Map<string, Person>> {
  const people = ids.length === 0 ? [] : await selectMany(ctx, { ids });
  return new Map(people.map((person) => [person.id, person]));
}
