import { routes } from '@zagaye/contract';
import type { PayingArea } from '../payments/purpose';
import { endpoint } from '../platform/endpoint';
import { listRooms, readRoom } from './directory';
import { createRoom, updateRoom } from './editing';
import { auditRoomFees, roomFee } from './fee';
import { leaveEveryRoom } from './hand-over';
import { allowBack, joinFreeRoom, leaveRoom, removeMember, setRole } from './membership';
import { listMembers, listRemoved } from './roster';

export const roomsArea: PayingArea = {
  endpoints: [
    endpoint(routes.createRoom, (ctx, { userId, input }) => createRoom(ctx, userId, input)),
    endpoint(routes.listRooms, (ctx, { userId, input }) => listRooms(ctx, userId, input)),
    endpoint(routes.getRoom, (ctx, { userId, input }) => readRoom(ctx, userId, input.id)),
    endpoint(routes.updateRoom, (ctx, { userId, input }) => updateRoom(ctx, userId, input)),
    endpoint(routes.joinRoom, (ctx, { userId, input }) => joinFreeRoom(ctx, userId, input.id)),
    endpoint(routes.listRoomMembers, (ctx, { userId, input }) => listMembers(ctx, userId, input)),
    endpoint(routes.setRoomRole, (ctx, { userId, input }) => setRole(ctx, userId, input)),
    endpoint(routes.removeRoomMember, (ctx, { userId, input }) =>
      input.userId === userId ? leaveRoom(ctx, userId, input.id) : removeMember(ctx, userId, input),
    ),
    endpoint(routes.listRemovedFromRoom, (ctx, { userId, input }) =>
      listRemoved(ctx, userId, input),
    ),
    endpoint(routes.allowBackInRoom, (ctx, { userId, input }) => allowBack(ctx, userId, input)),
  ],
  purposes: [roomFee],
  audit: auditRoomFees,
  forgetUser: leaveEveryRoom,
};
