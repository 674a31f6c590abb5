import { prefillFromList } from '../prefill';
import type { StoreArea } from '../types';
import { roomsApi } from './api';

export const {
  useAllowBackInRoomMutation,
  useCreateRoomMutation,
  useGetRoomQuery,
  useJoinRoomMutation,
  useListRemovedFromRoomInfiniteQuery,
  useListRoomMembersInfiniteQuery,
  useListRoomsInfiniteQuery,
  useRemoveRoomMemberMutation,
  useSetRoomRoleMutation,
  useUpdateRoomMutation,
} = roomsApi;

const { getRoom, listRooms } = roomsApi.endpoints;

const standingChanged = () => roomsApi.util.invalidateTags(['Rooms']);

export const roomsStore: StoreArea = {
  savedQueries: [listRooms, getRoom],
  listen({ onEvent, startListening }) {
    prefillFromList(startListening, getRoom, listRooms);
    onEvent('payment:update', (payment, { dispatch }) => {
      if (payment.purpose === 'room_fee') dispatch(standingChanged());
    });
    // Whatever someone else does to her place in a room comes with a notice.
    onEvent('notice:new', (notice, { dispatch }) => {
      if (notice.link.startsWith('rooms/')) dispatch(standingChanged());
    });
  },
};
