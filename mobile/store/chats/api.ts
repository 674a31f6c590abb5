import { routes, type Reply } from '@zagaye/contract';
import type { LocalFile } from '@/services/api/api-client';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

interface Upload {
  file: LocalFile;
  onProgress?: (share: number) => void;
}

// The chats slice merges these replies with live events, so the query cache need not keep them.
const uncached = { keepUnusedDataFor: 0 };

export const chatsApi = api
  .enhanceEndpoints({ addTagTypes: ['Blocked', 'GroupMembers'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getConversation: query(build, routes.getConversation, uncached),
      listMessages: query(build, routes.listMessages, uncached),
      // These read, but a query would share the reply of one that began before the change to fetch.
      refreshConversation: mutation(build, routes.getConversation),
      syncConversations: mutation(build, routes.syncConversations),
      listOlderConversations: mutation(build, routes.listConversations),
      searchConversations: query(build, routes.listConversations, uncached),

      createConversation: mutation(build, routes.createConversation),
      markConversationRead: mutation(build, routes.markConversationRead),
      listGroupMembers: pagedQuery(build, routes.listGroupMembers, {
        providesTags: ['GroupMembers'],
      }),
      addGroupMembers: mutation(build, routes.addGroupMembers, {
        invalidatesTags: ['GroupMembers'],
      }),
      removeGroupMember: mutation(build, routes.removeGroupMember, {
        invalidatesTags: ['GroupMembers'],
      }),

      listBlocked: pagedQuery(build, routes.listBlocked, { providesTags: ['Blocked'] }),
      blockUser: mutation(build, routes.blockUser, { invalidatesTags: ['Blocked'] }),
      unblockUser: mutation(build, routes.unblockUser, { invalidatesTags: ['Blocked'] }),

      matchContacts: mutation(build, routes.matchContacts),
      lookUpNumber: query(build, routes.lookUpNumber),
      uploadMedia: build.mutation<Reply<typeof routes.uploadMedia>, Upload>({
        query:
          ({ file, onProgress }) =>
          (client) =>
            client.upload(routes.uploadMedia, file, onProgress),
      }),
    }),
  });

export const {
  useAddGroupMembersMutation,
  useBlockUserMutation,
  useCreateConversationMutation,
  useGetConversationQuery,
  useListBlockedInfiniteQuery,
  useListGroupMembersInfiniteQuery,
  useListMessagesQuery,
  useListOlderConversationsMutation,
  useLookUpNumberQuery,
  useRemoveGroupMemberMutation,
  useSearchConversationsQuery,
  useUnblockUserMutation,
  useUploadMediaMutation,
} = chatsApi;
