import { createHash } from 'node:crypto';
import { after, MINUTE_MS } from '@zagaye/contract';
import { eq, inArray, lte } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import type { StatementLine } from '../ports/partner';
import { bookMovement, UnlinkedAccountError } from './movements';
import type { PurposeNamed } from './settle';
import { legs, statementMark, unbookedLines } from './tables';

const RETRY_BATCH = 100;

/** Nearly every transfer on a page is settled already, and one query tells which. */
async function withoutSettledTransfers(ctx: Context, lines: StatementLine[]) {
  const references = lines.flatMap((line) => (line.type === 'transfer' ? [line.reference] : []));
  const known = await ctx.db
    .select({ reference: legs.reference, state: legs.state })
    .from(legs)
    .where(inArray(legs.reference, references));
  const states = new Map(known.map((leg) => [leg.reference, leg.state]));
  // A leg is stored before it is sent, so this means lost data, as after restoring an old backup.
  const missingReferences = references.filter((reference) => !states.has(reference));
  if (missingReferences.length > 0) {
    ctx.log.error(
      { references: missingReferences },
      'the statement has transfers that the ledger lacks',
    );
  }
  return lines.filter(
    (line) => line.type !== 'transfer' || states.get(line.reference) !== line.status,
  );
}

/** Returns false if `line` failed and was stored for a retry, so that it blocks no later line. */
async function bookOrDeferLine(ctx: Context, purposeNamed: PurposeNamed, line: StatementLine) {
  try {
    if (line.type === 'unreadable') throw new Error('The statement line matches no known schema');
    await bookMovement(ctx, purposeNamed, line);
    return true;
  } catch (err) {
    const digest = createHash('sha256').update(JSON.stringify(line)).digest('base64url');
    const level = err instanceof UnlinkedAccountError ? 'warn' : 'error';
    ctx.log[level]({ err, digest }, 'could not book a line of the statement');
    const retryAt = after(ctx.clock.now(), MINUTE_MS);
    await ctx.db
      .insert(unbookedLines)
      .values({ digest, line, retryAt })
      .onConflictDoUpdate({ target: unbookedLines.digest, set: { retryAt } });
    return false;
  }
}

/** Webhooks get lost, so the partner's statement is read in full, a page at a time. */
export const bookStatement = (purposeNamed: PurposeNamed): Sweep => ({
  name: 'book_statement',
  async run(ctx) {
    const [mark] = await ctx.db.select().from(statementMark);
    const page = await ctx.partner
      .readStatement(mark?.cursor ?? null)
      .catch((err) => ctx.log.warn({ err }, 'the partner did not give its statement'));
    if (!page || page.lines.length === 0) return 0;

    const { lines, cursor } = page;
    for (const line of await withoutSettledTransfers(ctx, lines))
      await bookOrDeferLine(ctx, purposeNamed, line);
    await ctx.db
      .insert(statementMark)
      .values({ cursor })
      .onConflictDoUpdate({ target: statementMark.id, set: { cursor } });
    return lines.length;
  },
});

export const retryUnbookedLines = (purposeNamed: PurposeNamed): Sweep => ({
  name: 'retry_unbooked_lines',
  async run(ctx) {
    const due = await ctx.db
      .select()
      .from(unbookedLines)
      .where(lte(unbookedLines.retryAt, ctx.clock.now()))
      .orderBy(unbookedLines.retryAt)
      .limit(RETRY_BATCH);
    let booked = 0;
    for (const { digest, line } of due) {
      if (!(await bookOrDeferLine(ctx, purposeNamed, line))) continue;
      await ctx.db.delete(unbookedLines).where(eq(unbookedLines.digest, digest));
      booked++;
    }
    return booked;
  },
});
