import { formatNaira, TIER_LIMITS } from '@zagaye/contract';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { presentUser, updateUser } from '../accounts/me';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { emitToUsers } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import type { IdentityVerdict } from '../ports/identity';
import { handWalletOn, openRequestedWallet, requestWallet } from '../wallets/opening';
import { lockWallets } from '../wallets/read';
import { findIdentity } from './identity';
import { identities, type IdentityCheck, identityChecks } from './tables';

type Match = Extract<IdentityVerdict, { status: 'matched' }>;

/** What a verdict changed. A BVN that is accepted can bring the refusal of a waiting NIN. */
interface Outcome {
  tier?: 1 | 2;
  refusal?: Refusal;
}

const isCheck = (reference: string) => eq(identityChecks.reference, reference);
const checksOf = (userId: string, kind: IdentityCheck['kind']) =>
  and(eq(identityChecks.userId, userId), eq(identityChecks.kind, kind));

async function refuse(
  tx: Tx,
  check: IdentityCheck,
  code: 'identity_mismatch' | 'already_used',
  problem: string,
): Promise<Outcome> {
  await tx.db.update(identityChecks).set({ problem }).where(isCheck(check.reference));
  return { refusal: new Refusal(code, problem, { field: check.kind }) };
}

async function raiseTier(tx: Tx, { userId, kind }: IdentityCheck): Promise<Outcome> {
  const tier = kind === 'bvn' ? 1 : 2;
  await tx.db.delete(identityChecks).where(checksOf(userId, kind));
  emitToUsers(tx, [userId], 'me:update', presentUser(tx, await updateUser(tx, userId, { tier })));
  return { tier };
}

async function acceptNin(tx: Tx, check: IdentityCheck): Promise<Outcome> {
  const identity = await findIdentity(tx, check.userId);
  if (!identity) return {};
  // A person has one identity row, so this also keeps a NIN to one account.
  if (identity.personRef !== check.personRef) {
    return refuse(tx, check, 'identity_mismatch', 'That NIN and your BVN are not the same person.');
  }
  await tx.db
    .update(identities)
    .set({ ninHash: check.numberHash, ninLastFour: check.lastFour })
    .where(eq(identities.userId, check.userId));
  return raiseTier(tx, check);
}

/** Takes over a deleted account's identity and wallet, or starts new ones. False if it is in use. */
async function claimIdentity(tx: Tx, check: IdentityCheck, { legalName, personRef }: Match) {
  const { userId, numberHash: bvnHash, lastFour: bvnLastFour, birthHash } = check;
  const [former] = await tx.db
    .delete(identities)
    .where(and(eq(identities.personRef, personRef), eq(identities.released, true)))
    .returning({ userId: identities.userId });
  const { rowCount } = await tx.db
    .insert(identities)
    .values({ userId, legalName, personRef, birthHash, bvnHash, bvnLastFour })
    .onConflictDoNothing();
  if (!rowCount) return false;

  if (former) await handWalletOn(tx, former.userId, userId);
  else await requestWallet(tx, { userId, legalName, personRef });
  return true;
}

export const ANOTHER_BVN = 'This account is already verified with another BVN.';

async function acceptBvn(tx: Tx, check: IdentityCheck, match: Match): Promise<Outcome> {
  const identity = await findIdentity(tx, check.userId);
  if (identity?.bvnHash === check.numberHash) return {};
  if (identity) return refuse(tx, check, 'identity_mismatch', ANOTHER_BVN);
  if (!(await claimIdentity(tx, check, match))) {
    return refuse(tx, check, 'already_used', 'That BVN is in use on another Zagaye account.');
  }

  const raised = await raiseTier(tx, check);
  const [waitingNin] = await tx.db
    .select()
    .from(identityChecks)
    .where(
      and(
        checksOf(check.userId, 'nin'),
        isNotNull(identityChecks.personRef),
        isNull(identityChecks.problem),
      ),
    );
  return { ...raised, ...(waitingNin && (await acceptNin(tx, waitingNin))) };
}

/** The reply, a webhook and the sweep all bring their verdict here, and only the first counts. */
export async function applyVerdict(
  ctx: Context,
  reference: string,
  verdict: IdentityVerdict,
  announce?: (tx: Tx, userId: string, outcome: Outcome) => Promise<void>,
): Promise<Outcome> {
  if (verdict.status === 'pending') return {};
  const [asked] = await ctx.db.select().from(identityChecks).where(isCheck(reference));
  if (!asked) return {};
  const { userId } = asked;

  const judge = (tx: Tx, check: IdentityCheck) => {
    if (verdict.status === 'mismatched') {
      const problem = `That ${check.kind.toUpperCase()} and date of birth don't match. Check both.`;
      return refuse(tx, check, 'identity_mismatch', problem);
    }
    return check.kind === 'bvn' ? acceptBvn(tx, check, verdict) : acceptNin(tx, check);
  };

  const outcome = await transaction(ctx, async (tx): Promise<Outcome> => {
    await lockWallets(tx, userId);
    await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
    const [check] = await tx.db
      .update(identityChecks)
      .set({ askAgainAt: null, personRef: 'personRef' in verdict ? verdict.personRef : null })
      .where(and(isCheck(reference), isNotNull(identityChecks.askAgainAt)))
      .returning();
    if (!check) return {};

    const judged = await judge(tx, check);
    await announce?.(tx, userId, judged);
    return judged;
  });
  if (outcome.tier && asked.kind === 'bvn') await openRequestedWallet(ctx, userId);
  return outcome;
}

export const tellOfFailure = (tx: Tx, userId: string, body: string) =>
  notify(tx, [userId], { title: "We couldn't verify your details", body, link: 'verification' });

/** For a verdict that comes after the user has stopped waiting: a notice tells them. */
export async function applyLateVerdict(ctx: Context, reference: string, verdict: IdentityVerdict) {
  await applyVerdict(ctx, reference, verdict, async (tx, userId, { tier, refusal }) => {
    if (tier) {
      await notify(tx, [userId], {
        title: `You're verified at Tier ${tier}`,
        body: `You can send up to ${formatNaira(TIER_LIMITS[tier].perPaymentKobo)} at a time.`,
        link: 'verification',
      });
    }
    if (refusal) await tellOfFailure(tx, userId, refusal.message);
  });
}
