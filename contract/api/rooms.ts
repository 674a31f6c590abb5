import { z } from 'zod';
import { formatNaira, naira } from '../rules/naira';
import {
  byId,
  id,
  instant,
  kobo,
  name,
  pageOf,
  PageQuery,
  Person,
  searchText,
  text,
} from './fields';
import { mediaUrl } from './media';
import type { Routes } from './route';

export const ROOM_FEE = { minKobo: naira(100), maxKobo: naira(100_000) } as const;

export const RoomCategory = z.enum(
  ['neighbourhood', 'trade', 'faith', 'class', 'other'],
  'Choose a category',
);
export type RoomCategory = z.infer<typeof RoomCategory>;

export const RoomRole = z.enum(['owner', 'admin', 'member']);
export type RoomRole = z.infer<typeof RoomRole>;

const RoomStanding = z.enum([...RoomRole.options, 'joining', 'removed']);
export type RoomStanding = z.infer<typeof RoomStanding>;

export const isRoomMember = (standing: RoomStanding | null | undefined): standing is RoomRole =>
  RoomRole.options.some((role) => role === standing);

/** The owner can remove anyone else, and an admin any plain member. */
export const mayRemoveFromRoom = (remover: RoomRole, removed: RoomRole) =>
  RoomRole.options.indexOf(remover) < RoomRole.options.indexOf(removed);

export const Room = z
  .object({
    id,
    conversationId: id,
    ownerId: id,
    owner: Person,
    name: z.string(),
    description: z.string(),
    category: RoomCategory,
    feeKobo: kobo,
    photoUrl: z.string().nullable(),
    memberCount: z.int(),
    myStanding: RoomStanding.nullable().describe(
      "The caller's role, `joining` while her fee is processing, `removed`, or null for a visitor.",
    ),
  })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof Room>;

export const RoomMember = z
  .object({
    roomId: id,
    userId: id,
    person: Person,
    role: RoomRole,
    joinedAt: instant,
    paymentId: id.nullable(),
  })
  .meta({ id: 'RoomMember' });
export type RoomMember = z.infer<typeof RoomMember>;

const feeRange = `The fee is ₦0, or between ${formatNaira(ROOM_FEE.minKobo)} and ${formatNaira(ROOM_FEE.maxKobo)}`;

export const RoomDetails = z.object({
  name,
  description: text('A description', { max: 500, mayBeEmpty: true, multiline: true }).optional(),
  category: RoomCategory,
  feeKobo: z
    .int(feeRange)
    .max(ROOM_FEE.maxKobo, feeRange)
    .refine((fee) => fee === 0 || fee >= ROOM_FEE.minKobo, feeRange),
  photoUrl: mediaUrl.nullable().optional(),
});

const byMember = byId.extend({ userId: id });

export const roomRoutes = {
  createRoom: {
    method: 'POST',
    path: '/rooms',
    summary: 'Create a room; a repeated clientId returns the first Room',
    input: RoomDetails.extend({ clientId: id.optional() }),
    reply: Room,
  },
  listRooms: {
    method: 'GET',
    path: '/rooms',
    summary: 'Discover rooms, or list mine',
    input: PageQuery.extend({
      scope: z.enum(['all', 'mine']).default('all'),
      search: searchText.optional(),
      category: RoomCategory.optional(),
    }),
    reply: pageOf(Room),
  },
  getRoom: { method: 'GET', path: '/rooms/:id', summary: 'Read a room', params: byId, reply: Room },
  updateRoom: {
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'Change my room',
    params: byId,
    input: RoomDetails.partial(),
    reply: Room,
  },
  joinRoom: {
    method: 'POST',
    path: '/rooms/:id/join',
    summary: 'Join a free room; a paid one is joined by a room_fee payment',
    params: byId,
    reply: RoomMember,
  },
  listRoomMembers: {
    method: 'GET',
    path: '/rooms/:id/members',
    summary: 'List the members of a room that I am in',
    params: byId,
    input: PageQuery.extend({ search: searchText.optional() }),
    reply: pageOf(RoomMember),
  },
  setRoomRole: {
    method: 'PATCH',
    path: '/rooms/:id/members/:userId',
    summary: 'Make or unmake an admin of my room',
    params: byMember,
    input: z.object({ role: RoomRole.exclude(['owner']) }),
    reply: RoomMember,
  },
  removeRoomMember: {
    method: 'DELETE',
    path: '/rooms/:id/members/:userId',
    summary: 'Remove a member, or leave by naming myself',
    params: byMember,
    reply: RoomMember,
  },
  listRemovedFromRoom: {
    method: 'GET',
    path: '/rooms/:id/removed',
    summary: 'List the people removed from my room',
    params: byId,
    input: PageQuery.extend({ search: searchText.optional() }),
    reply: pageOf(Person),
  },
  allowBackInRoom: {
    method: 'DELETE',
    path: '/rooms/:id/removed/:userId',
    summary: 'Let a removed person join my room again',
    params: byMember,
  },
} as const satisfies Routes;
