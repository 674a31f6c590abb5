import { routes } from '@zagaye/contract';
import { sendUpload } from '../media/download';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { blockUser, listBlocked, unblockUser } from './blocks';
import {
  listConversations,
  openDirectChat,
  readConversation,
  syncConversations,
} from './chat-list';
import { lookUpNumber, matchContacts } from './contacts';
import { forgetChatter } from './forget';
import { addToGroup, createGroup, listMembers, removeFromGroup } from './groups';
import { listMessages, markRead } from './history';
import { visibleUpload } from './media-access';
import { createMessageStore } from './send';
import { serveChat } from './socket';

export const chatArea: Area = {
  endpoints: [
    endpoint(routes.listConversations, (ctx, { userId, input }) =>
      listConversations(ctx, userId, input),
    ),
    // Before getConversation, whose :id would match "sync".
    endpoint(routes.syncConversations, (ctx, { userId, input }) =>
      syncConversations(ctx, userId, input.version),
    ),
    endpoint(routes.getConversation, (ctx, { userId, input }) =>
      readConversation(ctx, userId, input.id),
    ),
    endpoint(routes.createConversation, async (ctx, { userId, input }) => {
      const conversationId =
        input.type === 'direct'
          ? await openDirectChat(ctx, userId, input.userId)
          : await createGroup(ctx, userId, input);
      return readConversation(ctx, userId, conversationId);
    }),

    endpoint(routes.listMessages, (ctx, { userId, input }) => listMessages(ctx, userId, input)),
    endpoint(routes.markConversationRead, (ctx, { userId, input }) =>
      markRead(ctx, userId, input.id, input.seq),
    ),
    endpoint(routes.getMedia, async (ctx, { userId, input, request, response }) => {
      const upload = await visibleUpload(ctx, userId, input.id);
      await sendUpload(ctx, upload, { mediaSize: input.size, request, response });
    }),

    endpoint(routes.listGroupMembers, (ctx, { userId, input }) => listMembers(ctx, userId, input)),
    endpoint(routes.addGroupMembers, async (ctx, { userId, input }) => {
      await addToGroup(ctx, userId, input.id, input.userIds);
      return readConversation(ctx, userId, input.id);
    }),
    endpoint(routes.removeGroupMember, (ctx, { userId, input }) =>
      removeFromGroup(ctx, userId, input.id, input.userId),
    ),

    endpoint(routes.listBlocked, (ctx, { userId, input }) => listBlocked(ctx, userId, input)),
    endpoint(routes.blockUser, (ctx, { userId, input }) => blockUser(ctx, userId, input.userId)),
    endpoint(routes.unblockUser, (ctx, { userId, input }) =>
      unblockUser(ctx, userId, input.userId),
    ),

    endpoint(routes.matchContacts, async (ctx, { userId, input }) => ({
      items: await matchContacts(ctx, userId, input.phones),
      nextCursor: null,
    })),
    endpoint(routes.lookUpNumber, (ctx, { userId, input }) =>
      lookUpNumber(ctx, userId, input.phone),
    ),
  ],
  createSocketHandler(ctx) {
    const storeMessage = createMessageStore(ctx);
    return (socket) => serveChat(ctx, socket, storeMessage);
  },
  forgetUser: forgetChatter,
};
