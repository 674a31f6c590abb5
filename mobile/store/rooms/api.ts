import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

const reads = { providesTags: ['Rooms'] } as const;
const writes = { invalidatesTags: ['Rooms'] } as const;

export const roomsApi = api.enhanceEndpoints({ addTagTypes: ['Rooms'] }).injectEndpoints({
  endpoints: (build) => ({
    listRooms: pagedQuery(build, routes.listRooms, reads),
    getRoom: query(build, routes.getRoom, reads),
    listRoomMembers: pagedQuery(build, routes.listRoomMembers, reads),
    listRemovedFromRoom: pagedQuery(build, routes.listRemovedFromRoom, reads),
    createRoom: mutation(build, routes.createRoom, writes),
    updateRoom: mutation(build, routes.updateRoom, writes),
    joinRoom: mutation(build, routes.joinRoom, writes),
    setRoomRole: mutation(build, routes.setRoomRole, writes),
    removeRoomMember: mutation(build, routes.removeRoomMember, writes),
    allowBackInRoom: mutation(build, routes.allowBackInRoom, writes),
  }),
});
