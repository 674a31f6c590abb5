import type { Room } from '@zagaye/contract';

export type RoomsParams = {
  Room: { roomId: string };
  RoomEditor: { room?: Room };
  RoomMembers: { roomId: string };
};
