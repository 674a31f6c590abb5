import { randomUUID } from 'node:crypto';
import { routes } from '@zagaye/contract';
import { PRICE_KOBO } from '../scenario';
import { ANY_USER, MEMBERS_ONLY, ONE_PARTY, refuseOthers, SEARCH_PAGE } from './policies';

const ROOM = {
  name: 'Weavers',
  description: 'Looms',
  category: 'trade',
  feeKobo: PRICE_KOBO,
  photoUrl: null,
};

// Every room is listed publicly, so a 403 reveals nothing.
const ROOM_OWNER_ONLY = refuseOthers('forbidden');

export const roomCases = {
  createRoom: [ANY_USER, ({ owner }) => [owner, { ...ROOM, clientId: randomUUID() }]],
  listRooms: [
    ANY_USER,
    ({ owner }) => [owner, { scope: 'all', category: 'trade', ...SEARCH_PAGE }],
  ],
  getRoom: [ANY_USER, ({ owner, room }) => [owner, { id: room.id }]],
  updateRoom: [
    ROOM_OWNER_ONLY,
    async ({ owner, createRoom }) => [owner, { id: (await createRoom()).id, ...ROOM }],
  ],
  joinRoom: [
    { ...ANY_USER, formerMember: 'forbidden' },
    async ({ overdue, createRoom }) => [overdue.member, { id: (await createRoom()).id }],
  ],
  listRoomMembers: [MEMBERS_ONLY, ({ owner, room }) => [owner, { id: room.id, ...SEARCH_PAGE }]],
  setRoomRole: [
    ROOM_OWNER_ONLY,
    async ({ owner, member, createRoom }) => [
      owner,
      { id: (await createRoom()).id, userId: member.id, role: 'admin' },
    ],
  ],
  removeRoomMember: [
    ONE_PARTY,
    async ({ owner, overdue, createRoom }) => {
      const { id } = await createRoom();
      await overdue.member.call(routes.joinRoom, { id });
      return [owner, { id, userId: overdue.member.id }];
    },
  ],
  listRemovedFromRoom: [ONE_PARTY, ({ owner, room }) => [owner, { id: room.id, ...SEARCH_PAGE }]],
  allowBackInRoom: [
    ROOM_OWNER_ONLY,
    async ({ owner, formerMember, createRoom }) => [
      owner,
      { id: (await createRoom()).id, userId: formerMember.id },
    ],
  ],
};
