import {
  after,
  type CheckedInput,
  DAY_MS,
  lagosDay,
  MINUTE_MS,
  type profileRoutes,
  type Verification,
  VERIFICATION_TRIES_PER_DAY,
} from '@zagaye/contract';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { keyedHash } from '../platform/keyed-hash';
import { newReference } from '../platform/reference';
import { orUnavailable, Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import type { IdentityRegistry } from '../ports/identity';
import { findIdentity, hashBirth } from './identity';
import { type IdentityCheck, identityChecks } from './tables';
import { ANOTHER_BVN, applyLateVerdict, applyVerdict, tellOfFailure } from './verdicts';

type Details = CheckedInput<typeof profileRoutes.verifyIdentity>;
type Question = Omit<Parameters<IdentityRegistry['check']>[0], 'reference'>;

const TRIES: Allowance = {
  name: 'verification',
  points: VERIFICATION_TRIES_PER_DAY,
  per: 'day',
  message: `You can try to verify ${VERIFICATION_TRIES_PER_DAY} times a day. Try again tomorrow.`,
};
const UNAVAILABLE = 'The verification service is unavailable. Try again in a few minutes.';
const UNANSWERED = 'The verification service gave no answer. Send your details again.';
const ASK_AGAIN_MS = MINUTE_MS;
const GIVE_UP_MS = DAY_MS;
const SWEEP_BATCH = 20;

export async function readVerification(ctx: Context, userId: string): Promise<Verification> {
  // In this order, a verdict that lands between the reads shows as pending, never as lost.
  const checks = await ctx.db
    .select()
    .from(identityChecks)
    .where(eq(identityChecks.userId, userId))
    .orderBy(identityChecks.kind);
  const identity = await findIdentity(ctx, userId);

  const isPending = checks.some((check) => check.askAgainAt);
  const problem = isPending ? null : (checks.find((check) => check.problem)?.problem ?? null);
  return {
    status: isPending ? 'pending' : problem ? 'failed' : identity ? 'verified' : 'none',
    tier: identity?.ninHash ? 2 : identity ? 1 : 0,
    legalName: identity?.legalName ?? null,
    bvnLastFour: identity?.bvnLastFour ?? null,
    ninLastFour: identity?.ninLastFour ?? null,
    problem,
  };
}

/** What is still to be proved, BVN first. Sending verified details again asks nothing. */
async function questionsFor(ctx: Context, userId: string, { bvn, nin, dateOfBirth }: Details) {
  if (dateOfBirth >= lagosDay(ctx.clock.now())) {
    throw new Refusal('invalid_input', 'A date of birth is in the past.', { field: 'dateOfBirth' });
  }
  const identity = await findIdentity(ctx, userId);
  const questions: Question[] = [];
  if (!identity) {
    if (!bvn) throw new Refusal('invalid_input', 'Enter your BVN.', { field: 'bvn' });
    questions.push({ kind: 'bvn', number: bvn, dateOfBirth });
  } else if (bvn && keyedHash(ctx, 'bvn', bvn) !== identity.bvnHash) {
    throw new Refusal('identity_mismatch', ANOTHER_BVN, { field: 'bvn' });
  }
  if (nin && !identity?.ninHash) questions.push({ kind: 'nin', number: nin, dateOfBirth });
  return questions;
}

/** The check is stored before it is sent, since its webhook can come before the reply. */
async function ask(ctx: Context, userId: string, question: Question, giveTryBack: () => unknown) {
  const reference = newReference();
  const now = ctx.clock.now();
  await ctx.db.insert(identityChecks).values({
    reference,
    userId,
    kind: question.kind,
    numberHash: keyedHash(ctx, question.kind, question.number),
    lastFour: question.number.slice(-4),
    birthHash: hashBirth(ctx, userId, question.dateOfBirth),
    askAgainAt: after(now, ASK_AGAIN_MS),
    createdAt: now,
  });

  const answer = ctx.identity.check({ reference, ...question });
  const verdict = await orUnavailable(ctx.log, answer, UNAVAILABLE).catch(async (refusal) => {
    await ctx.db.delete(identityChecks).where(eq(identityChecks.reference, reference));
    await giveTryBack();
    throw refusal;
  });
  const { refusal } = await applyVerdict(ctx, reference, verdict);
  if (refusal) throw refusal;
}

/** A NIN can't be kept for later, so it is asked even while its BVN is still pending. */
export async function verifyIdentity(ctx: Context, userId: string, details: Details) {
  const questions = await questionsFor(ctx, userId, details);
  if (questions.length > 0) {
    const giveTryBack = await spendAllowance(ctx, TRIES, userId);
    await ctx.db
      .delete(identityChecks)
      .where(and(eq(identityChecks.userId, userId), isNotNull(identityChecks.problem)));
    for (const question of questions) await ask(ctx, userId, question, giveTryBack);
  }
  const { status, tier } = await readVerification(ctx, userId);
  return { status: questions.length > 0 ? status : 'verified', tier };
}

/** A check that the registry lost, or has sat on for too long, ends so that its user can try again. */
async function askAgain(ctx: Context, { reference, createdAt }: IdentityCheck) {
  const verdict = await ctx.identity.findCheck(reference);
  const isOverdue =
    verdict?.status === 'pending' && after(createdAt, GIVE_UP_MS) <= ctx.clock.now();
  if (verdict && !isOverdue) return applyLateVerdict(ctx, reference, verdict);

  await transaction(ctx, async (tx) => {
    const [abandoned] = await tx.db
      .update(identityChecks)
      .set({ askAgainAt: null, problem: UNANSWERED })
      .where(and(eq(identityChecks.reference, reference), isNotNull(identityChecks.askAgainAt)))
      .returning();
    if (abandoned) await tellOfFailure(tx, abandoned.userId, UNANSWERED);
  });
}

/** Finds the verdicts whose webhook was lost. */
export const followPendingChecks: Sweep = {
  name: 'follow_pending_checks',
  async run(ctx) {
    const now = ctx.clock.now();
    const due = ctx.db
      .select({ reference: identityChecks.reference })
      .from(identityChecks)
      .where(lte(identityChecks.askAgainAt, now))
      .limit(SWEEP_BATCH)
      .for('no key update', { skipLocked: true });
    const claimed = await ctx.db
      .update(identityChecks)
      .set({ askAgainAt: after(now, ASK_AGAIN_MS) })
      .where(inArray(identityChecks.reference, due))
      .returning();

    await Promise.all(
      claimed.map((check) =>
        askAgain(ctx, check).catch((err) =>
          ctx.log.warn({ err, reference: check.reference }, 'could not follow an identity check'),
        ),
      ),
    );
    return claimed.length;
  },
};
