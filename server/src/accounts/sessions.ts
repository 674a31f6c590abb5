import { createHash, randomBytes } from 'node:crypto';
import { after, DAY_MS, type ServerEvents, SESSION_IDLE_DAYS } from '@zagaye/contract';
import { and, eq, isNull, lt, ne, type SQL, sql } from 'drizzle-orm';
import type { Authenticate, Caller, Context, Tx, UserSocket } from '../platform/context';
import { createLookup } from '../platform/lookup';
import { emitTo, sessionChannel } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import { lockUser } from './me';
import { sessions, type UserRow } from './tables';

type Ending = NonNullable<typeof sessions.$inferSelect.endedBy>;

const WHY_ENDED: Record<Ending, string> = {
  sign_out: 'You signed out. Sign in to continue.',
  new_device: 'You were signed out because your account was opened on another phone.',
  account_change: "You were signed out because the account's number or PIN was changed.",
  moved_by_operator: 'Your account was moved to a new number. Sign in with that number.',
  deletion: 'This account was deleted.',
};
const EXPIRED = 'Your sign-in has expired. Sign in again.';

const IDLE_MS = SESSION_IDLE_DAYS * DAY_MS;
// Otherwise one code would buy a SIM thief weeks of guesses at the PIN.
const LOCKED_SESSION_MS = DAY_MS;
const TOKEN_BYTES = 32;

// A token is too random to guess, so its hash needs neither a key nor slowness.
const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

const selectSession = createLookup((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export const authenticate: Authenticate = async (ctx, token) => {
  const [session] = await selectSession(ctx, { tokenHash: hashToken(token) });
  if (!session) throw new Refusal('unauthenticated', EXPIRED);
  if (session.endedBy) throw new Refusal('unauthenticated', WHY_ENDED[session.endedBy]);

  const now = ctx.clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= (session.locked ? LOCKED_SESSION_MS : IDLE_MS)) {
    throw new Refusal('unauthenticated', EXPIRED);
  }
  if (idleMs >= DAY_MS) {
    await ctx.db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return { userId: session.userId, sessionId: session.id, locked: session.locked };
};

async function endWhere(ctx: Context, which: SQL | undefined, endedBy: Ending) {
  const ended = await ctx.db
    .update(sessions)
    .set({ endedBy })
    .where(and(which, isNull(sessions.endedBy)))
    .returning({ id: sessions.id });
  const channels = ended.map(({ id }) => sessionChannel(id));
  emitTo(ctx, channels, 'session:ended', { message: WHY_ENDED[endedBy] });
}

/**
 * The process that holds a socket closes it once the reason has gone out. A separate order to
 * disconnect could overtake the reason on its way between processes.
 */
export async function closeWithSession(ctx: Context, socket: UserSocket) {
  socket.onAnyOutgoing((event: keyof ServerEvents) => {
    if (event === 'session:ended') queueMicrotask(() => socket.disconnect());
  });
  // The session may have ended after the handshake, before the socket could hear of it.
  await authenticate(ctx, socket.handshake.auth.token as string);
}

type Session = Pick<Caller, 'userId' | 'sessionId'>;

export const signOut = (ctx: Context, sessionId: string) =>
  endWhere(ctx, eq(sessions.id, sessionId), 'sign_out');

export const endEverySession = (ctx: Context, userId: string, endedBy: Ending) =>
  endWhere(ctx, eq(sessions.userId, userId), endedBy);

export const endOtherSessions = (ctx: Context, { userId, sessionId }: Session, endedBy: Ending) =>
  endWhere(ctx, and(eq(sessions.userId, userId), ne(sessions.id, sessionId)), endedBy);

/**
 * With a PIN on the account, a code alone opens nothing and disturbs no other device. The caller
 * holds the user's lock.
 */
export async function startSession(tx: Tx, user: UserRow) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const locked = user.pinHash !== null;
  if (!locked) await endEverySession(tx, user.id, 'new_device');
  await tx.db
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashToken(token), locked, lastUsedAt: tx.clock.now() });
  return { token, locked };
}

/** Makes this the account's one open session. Of two that try together, one ends the other. */
export async function unlockSession(tx: Tx, session: Session): Promise<UserRow> {
  const user = await lockUser(tx, session.userId);
  const [own] = await tx.db
    .update(sessions)
    .set({ locked: false, lastUsedAt: tx.clock.now() })
    .where(eq(sessions.id, session.sessionId))
    .returning({ endedBy: sessions.endedBy });
  if (own?.endedBy) throw new Refusal('unauthenticated', WHY_ENDED[own.endedBy]);
  await endOtherSessions(tx, session, 'new_device');
  return user;
}

export const dropExpiredSessions: Sweep = {
  name: 'drop_expired_sessions',
  schedule: '20 2 * * *',
  async run(ctx) {
    const expired = lt(sessions.lastUsedAt, after(ctx.clock.now(), -IDLE_MS));
    return (await ctx.db.delete(sessions).where(expired)).rowCount ?? 0;
  },
};
