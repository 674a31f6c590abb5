import { randomUUID } from 'node:crypto';
import {
  type CircleDraft,
  type CircleMember,
  type CircleTerms,
  formatDueDate,
  formatNaira,
  lagosDay,
  START_DATE_PASSED,
  weighTermsChange,
} from '@zagaye/contract';
import { and, eq } from 'drizzle-orm';
import { postLine } from '../chat/cards';
import { createConversation, describeConversation } from '../chat/conversations';
import { removeMembers } from '../chat/membership';
import type { Context, Tx } from '../platform/context';
import { transaction, violatesUnique } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { lockAsMember, requireOrganiser, saveCircle } from './access';
import { announce, tell } from './announce';
import { refuseAboveLimit, refuseUnlessEligible } from './eligibility';
import { checkRoster, seatMembers } from './roster';
import { startIfAgreed } from './start';
import { type CircleRow, circles } from './tables';

const describeTerms = (circle: CircleRow) =>
  `${formatNaira(circle.amountKobo)} ${circle.frequency} from ${formatDueDate(circle.startDate)}, with ${circle.memberCount} members`;

function refusePastStart(ctx: Context, startDate: string) {
  if (startDate < lagosDay(ctx.clock.now()))
    throw new Refusal('invalid_input', START_DATE_PASSED, { field: 'startDate' });
}

const invite = (tx: Tx, circle: CircleRow, organiser: CircleMember, userIds: string[]) =>
  tell(
    tx,
    circle,
    userIds.map((userId) => ({ userId })),
    `${organiser.displayName} invited you: ${describeTerms(circle)}.`,
  );

async function findCreated(ctx: Context, organiserId: string, clientId?: string) {
  if (!clientId) return undefined;
  const [circle] = await ctx.db
    .select({ id: circles.id })
    .from(circles)
    .where(and(eq(circles.organiserId, organiserId), eq(circles.clientId, clientId)));
  return circle?.id;
}

type NewCircle = CircleDraft & { clientId?: string };

async function insertCircle(tx: Tx, organiserId: string, { memberIds, ...draft }: NewCircle) {
  const inviteeIds = memberIds.filter((userId) => userId !== organiserId);
  refusePastStart(tx, draft.startDate);
  await checkRoster(tx, organiserId, memberIds, inviteeIds);
  await refuseUnlessEligible(tx, organiserId, draft.amountKobo);

  const id = randomUUID();
  // Invitees join the chat as they accept, so an invitation can't be used to message strangers.
  const conversationId = await createConversation(tx, {
    type: 'group',
    title: draft.name,
    createdBy: organiserId,
    memberIds: [organiserId],
    circleId: id,
  });
  await tx.db.insert(circles).values({
    ...draft,
    id,
    organiserId,
    conversationId,
    memberCount: memberIds.length,
    createdAt: tx.clock.now(),
  });
  await seatMembers(tx, id, memberIds, [organiserId]);

  const { circle, me } = await lockAsMember(tx, id, organiserId);
  postLine(
    tx,
    conversationId,
    `${me.displayName} started the circle: ${describeTerms(circle)}`,
    organiserId,
  );
  await invite(tx, circle, me, inviteeIds);
  await announce(tx, id);
  return id;
}

/** Returns the circle's id. A request that is sent twice makes one circle. */
export async function createCircle(
  ctx: Context,
  organiserId: string,
  draft: NewCircle,
): Promise<string> {
  try {
    return (
      (await findCreated(ctx, organiserId, draft.clientId)) ??
      (await transaction(ctx, (tx) => insertCircle(tx, organiserId, draft)))
    );
  } catch (error) {
    if (!violatesUnique(error, 'circle_created_once')) throw error;
    return createCircle(ctx, organiserId, draft);
  }
}

async function changeTerms(
  tx: Tx,
  was: CircleRow,
  members: CircleMember[],
  organiser: CircleMember,
  changes: Partial<CircleTerms>,
) {
  const { amountKobo, frequency, startDate } = was;
  const before = {
    amountKobo,
    frequency,
    startDate,
    memberIds: members.map(({ userId }) => userId),
  };
  const { memberIds, ...terms } = { ...before, ...changes };
  const weight = weighTermsChange(before, { ...terms, memberIds });
  if (weight === 'none') return [];

  const inviteeIds = memberIds.filter((userId) => !before.memberIds.includes(userId));
  if (terms.startDate !== startDate) refusePastStart(tx, terms.startDate);
  await checkRoster(tx, organiser.userId, memberIds, inviteeIds);
  await refuseAboveLimit(tx, organiser.userId, terms.amountKobo);

  const circle = await saveCircle(tx, was.id, {
    ...terms,
    memberCount: memberIds.length,
    termsVersion: was.termsVersion + 1,
  });
  const agreeing = weight === 'major' ? [organiser] : members.filter((member) => member.accepted);
  await seatMembers(
    tx,
    circle.id,
    memberIds,
    agreeing.map(({ userId }) => userId),
  );

  const dropped = members.filter(({ userId }) => !memberIds.includes(userId));
  const droppedIds = dropped.map(({ userId }) => userId);
  await removeMembers(tx, circle.conversationId, droppedIds);
  await tell(tx, circle, dropped, `${organiser.displayName} took you out of the circle.`);

  const line = `${organiser.displayName} changed the terms: ${describeTerms(circle)}.${weight === 'major' ? ' Check your turn and accept again.' : ''}`;
  postLine(tx, circle.conversationId, line, organiser.userId);
  await tell(
    tx,
    circle,
    members.filter((member) => member !== organiser && !dropped.includes(member)),
    line,
  );
  await invite(tx, circle, organiser, inviteeIds);
  await startIfAgreed(tx, circle);
  return droppedIds;
}

export const updateCircle = (
  ctx: Context,
  userId: string,
  circleId: string,
  { name, ...changes }: Partial<CircleDraft>,
) =>
  transaction(ctx, async (tx) => {
    const { circle, members, me } = await lockAsMember(tx, circleId, userId);
    requireOrganiser(circle, userId, 'change the circle');
    if (circle.state !== 'forming')
      throw new Refusal('wrong_state', 'A circle can only be changed before it starts.');

    if (name !== undefined && name !== circle.name) {
      await saveCircle(tx, circleId, { name });
      await describeConversation(tx, circle.conversationId, { title: name });
    }
    const formerIds = await changeTerms(tx, circle, members, me, changes);
    await announce(tx, circleId, formerIds);
  });
