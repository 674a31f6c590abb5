import type { CircleUpdate } from '@zagaye/contract';
import { eq, sql } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { emitToUsers } from '../platform/realtime';
import { given } from './access';
import { circleMembers, type CircleRow, circles } from './tables';

const bumpVersion = statement((db) => {
  const memberIds = db
    .select({ userId: circleMembers.userId })
    .from(circleMembers)
    .where(eq(circleMembers.circleId, given.circleId));
  return db
    .update(circles)
    .set({ version: sql`${circles.version} + 1` })
    .where(eq(circles.id, given.circleId))
    .returning({ version: circles.version, memberIds: sql<string[]>`array${memberIds}` });
});

type Change = Pick<CircleUpdate, 'cell' | 'tally'> & {
  /** Those just taken out of the circle, whose phones must drop it. */
  formerIds?: string[];
};

/** Every change to a circle ends here, under its lock, so that the versions have no gaps. */
export async function announce(
  tx: Tx,
  circleId: string,
  { formerIds = [], ...change }: Change = {},
) {
  const [bumped] = await bumpVersion(tx, { circleId });
  const { version, memberIds } = bumped!;
  emitToUsers(tx, [...memberIds, ...formerIds], 'circle:update', { circleId, version, ...change });
}

/** A notice that opens the circle. It returns how many people had not had it yet. */
export const tell = (
  ctx: Context,
  circle: Pick<CircleRow, 'id' | 'name'>,
  people: { userId: string }[],
  body: string,
  onceKey?: string,
) =>
  notify(
    ctx,
    people.map(({ userId }) => userId),
    { title: circle.name, body, link: `circles/${circle.id}`, onceKey },
  );
