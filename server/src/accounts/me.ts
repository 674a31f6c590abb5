import type { User } from '@zagaye/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { notFound } from '../platform/refusal';
import { type UserRow, users } from './tables';

const liveUser = (userId: string) => and(eq(users.id, userId), isNull(users.deletedAt));

function theAccount([user]: UserRow[]): UserRow {
  if (!user) throw notFound('account');
  return user;
}

export const readUser = async (ctx: Context, userId: string) =>
  theAccount(await ctx.db.select().from(users).where(liveUser(userId)));

export const lockUser = async (tx: Tx, userId: string) =>
  theAccount(await tx.db.select().from(users).where(liveUser(userId)).for('no key update'));

/** It never writes to a deleted account, so a late request can't bring erased data back. */
export const updateUser = async (ctx: Context, userId: string, changes: Partial<UserRow>) =>
  theAccount(await ctx.db.update(users).set(changes).where(liveUser(userId)).returning());

export function presentUser(ctx: Context, user: UserRow): User {
  const ifAhead = (time: Date | null) =>
    time && time > ctx.clock.now() ? time.toISOString() : null;
  return {
    id: user.id,
    phone: user.phone!,
    displayName: user.displayName,
    photoUrl: user.photoUrl,
    email: user.email,
    codeChannel: user.codeChannel,
    tier: user.tier,
    bvnVerified: user.tier >= 1,
    ninVerified: user.tier >= 2,
    hasPin: user.pinHash !== null,
    pinLockedUntil: ifAhead(user.pinLockedUntil),
    paymentsPausedUntil: ifAhead(user.paymentsPausedUntil),
    createdAt: user.createdAt.toISOString(),
  };
}

/** The row stays, since payments and messages point at it, but says nothing of the person. */
export const eraseProfile = (tx: Tx, userId: string) =>
  updateUser(tx, userId, {
    phone: null,
    displayName: 'Deleted account',
    photoUrl: null,
    email: null,
    codeChannel: 'sms',
    pinHash: null,
    pinMisses: [],
    deletedAt: tx.clock.now(),
  });
