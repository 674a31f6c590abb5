import { inArray } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import type { Movement } from '../ports/partner';
import { bookMovement } from './movements';
import type { PurposeNamed } from './settle';
import { legs, statementMark } from './tables';

/** Nearly every transfer on a page is settled already, and one query tells which. */
async function withoutSettledTransfers(ctx: Context, lines: Movement[]) {
  const references = lines.flatMap((line) => (line.type === 'transfer' ? [line.reference] : []));
  const known = await ctx.db
    .select({ reference: legs.reference, state: legs.state })
    .from(legs)
    .where(inArray(legs.reference, references));
  const states = new Map(known.map((leg) => [leg.reference, leg.state]));
  return lines.filter(
    (line) => line.type !== 'transfer' || states.get(line.reference) !== line.status,
  );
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
      await bookMovement(ctx, purposeNamed, line);
    await ctx.db
      .insert(statementMark)
      .values({ cursor })
      .onConflictDoUpdate({ target: statementMark.id, set: { cursor } });
    return lines.length;
  },
});
