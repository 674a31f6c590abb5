import { type ContactMatch, LIMITS, parseNigerianMobile } from '@zagaye/contract';
import { and, inArray, ne } from 'drizzle-orm';
import { findPersonByPhone, isSignedUp, personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

// Without these, one account could walk the number range and collect everyone's name.
const NUMBERS_CHECKED: Allowance = {
  name: 'contacts',
  points: LIMITS.contactsPerDay,
  per: 'day',
  message: `You can check ${LIMITS.contactsPerDay.toLocaleString('en')} contacts a day. Try again tomorrow.`,
};

// Counted apart, so that typing a number still works after a huge address book.
const NUMBERS_TYPED: Allowance = {
  name: 'look-ups',
  points: 200,
  per: 'day',
  message: 'You can look up 200 numbers a day. Try again tomorrow.',
};

/** An address book also holds landlines, short codes and foreign numbers: those are passed over. */
export async function matchContacts(
  ctx: Context,
  userId: string,
  phones: string[],
): Promise<ContactMatch[]> {
  if (phones.length === 0) return [];
  await spendAllowance(ctx, NUMBERS_CHECKED, userId, phones.length);

  const asSent = new Map<string, string>();
  for (const phone of phones) {
    const number = parseNigerianMobile(phone);
    if (number) asSent.set(number, phone);
  }
  const found = await ctx.db
    .select({ number: users.phone, person: personColumns })
    .from(users)
    .where(and(inArray(users.phone, [...asSent.keys()]), ne(users.id, userId), isSignedUp));
  return found.map(({ number, person }) => ({ phone: asSent.get(number!)!, person }));
}

export async function lookUpNumber(ctx: Context, userId: string, phone: string) {
  await spendAllowance(ctx, NUMBERS_TYPED, userId);
  const person = await findPersonByPhone(ctx, phone);
  if (!person)
    throw new Refusal('not_found', "That number isn't on Zagaye yet.", { field: 'phone' });
  return person;
}
