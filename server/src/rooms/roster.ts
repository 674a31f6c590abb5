import { type CheckedInput, type RoomMember, RoomRole, type routes } from '@zagaye/contract';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { containsText } from '../platform/text-search';
import { isSeated, loadRoom, requireOwner, seatOf } from './seats';
import { seats } from './tables';

type RosterQuery = CheckedInput<typeof routes.listRoomMembers>;

const selectSeats = (ctx: Context, condition: SQL | undefined) =>
  ctx.db
    .select({ seat: seats, person: personColumns })
    .from(seats)
    .innerJoin(users, eq(users.id, seats.userId))
    .where(condition);

type Row = Awaited<ReturnType<typeof selectSeats>>[number];

const presentMember = ({ seat, person }: Row): RoomMember => ({
  roomId: seat.roomId,
  userId: seat.userId,
  person,
  role: RoomRole.parse(seat.standing),
  joinedAt: seat.joinedAt.toISOString(),
  paymentId: seat.paymentId,
});

/** `missing` names what the caller is told could not be found. */
export async function readMember(ctx: Context, roomId: string, userId: string, missing = 'member') {
  const [row] = await selectSeats(ctx, and(seatOf(roomId, userId), isSeated));
  if (!row) throw notFound(missing);
  return presentMember(row);
}

async function pageOfSeats<Item>(
  ctx: Context,
  { id, search, cursor, limit }: RosterQuery,
  standing: SQL,
  present: (row: Row) => Item,
) {
  const rows = await selectSeats(
    ctx,
    and(
      eq(seats.roomId, id),
      standing,
      search ? containsText(users.foldedName, search) : undefined,
      olderThan(seats.serial, cursor),
    ),
  )
    .orderBy(desc(seats.serial))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.seat.serial, present);
}

export async function listMembers(ctx: Context, userId: string, query: RosterQuery) {
  await readMember(ctx, query.id, userId, 'room');
  return pageOfSeats(ctx, query, isSeated, presentMember);
}

export async function listRemoved(ctx: Context, userId: string, query: RosterQuery) {
  await readMember(ctx, query.id, userId, 'room');
  requireOwner(await loadRoom(ctx, query.id, false), userId);
  return pageOfSeats(ctx, query, eq(seats.standing, 'removed'), (row) => row.person);
}
