import { routes } from '@zagaye/contract';
import { uploadIdOf } from '../../../../server/src/media/urls';
import { createPhoto } from '../scenario';
import { ANY_USER, CALLER_ONLY, MEMBERS_ONLY, ONE_PARTY, PAGE, SEARCH_PAGE } from './policies';

/** Builds a case that downloads a photo of the owner's after `sharePhoto` has run. */
const downloadPhoto = (size, sharePhoto) => async (scenario) => {
  const mediaUrl = await scenario.uploadPhoto();
  await sharePhoto?.(scenario, mediaUrl);
  return [scenario.owner, { id: uploadIdOf(mediaUrl), size }];
};

const sendToGroup = ({ sendMessage, group }, mediaUrl) =>
  sendMessage(group.id, { kind: 'photo', mediaUrl });

export const chatCases = {
  uploadMedia: [ANY_USER, async ({ owner }) => [owner, { file: await createPhoto() }]],
  'getMedia: not sent': [CALLER_ONLY, downloadPhoto('full')],
  'getMedia: sent to a group': [MEMBERS_ONLY, downloadPhoto('full', sendToGroup)],
  'getMedia: thumbnail': [MEMBERS_ONLY, downloadPhoto('thumb', sendToGroup)],
  'getMedia: on an item': [
    ANY_USER,
    downloadPhoto('full', ({ createItem }, mediaUrl) => createItem({ photos: [mediaUrl] })),
  ],

  listConversations: [ANY_USER, ({ owner }) => [owner, SEARCH_PAGE]],
  syncConversations: [ANY_USER, ({ owner }) => [owner, { version: 'stale' }]],
  'createConversation: direct': [
    ANY_USER,
    ({ owner, overdue }) => [owner, { type: 'direct', userId: overdue.owner.id }],
  ],
  'createConversation: group': [
    ANY_USER,
    ({ owner, overdue }) => [
      owner,
      { type: 'group', title: 'Family', userIds: [overdue.owner.id] },
    ],
  ],
  'getConversation: group': [MEMBERS_ONLY, ({ owner, group }) => [owner, { id: group.id }]],
  'getConversation: direct': [
    MEMBERS_ONLY,
    ({ owner, order }) => [owner, { id: order.conversationId }],
  ],
  'listMessages: group': [
    MEMBERS_ONLY,
    ({ owner, group }) => [owner, { id: group.id, afterSeq: 0, beforeSeq: 9, ...PAGE }],
  ],
  'listMessages: direct': [
    MEMBERS_ONLY,
    ({ owner, order }) => [owner, { id: order.conversationId }],
  ],
  'listMessages: room': [MEMBERS_ONLY, ({ owner, room }) => [owner, { id: room.conversationId }]],
  'listMessages: circle': [
    MEMBERS_ONLY,
    ({ owner, circle }) => [owner, { id: circle.conversationId }],
  ],
  markConversationRead: [MEMBERS_ONLY, ({ owner, group }) => [owner, { id: group.id, seq: 1 }]],
  listGroupMembers: [MEMBERS_ONLY, ({ owner, group }) => [owner, { id: group.id, ...PAGE }]],
  addGroupMembers: [
    ONE_PARTY,
    async ({ owner, overdue, createGroup }) => [
      owner,
      { id: (await createGroup()).id, userIds: [overdue.owner.id] },
    ],
  ],
  removeGroupMember: [
    ONE_PARTY,
    async ({ owner, overdue, createGroup }) => {
      const { id } = await createGroup();
      await owner.call(routes.addGroupMembers, { id, userIds: [overdue.owner.id] });
      return [owner, { id, userId: overdue.owner.id }];
    },
  ],

  listBlocked: [ANY_USER, ({ owner }) => [owner, PAGE]],
  blockUser: [ANY_USER, ({ owner, overdue }) => [owner, { userId: overdue.stranger.id }]],
  unblockUser: [ANY_USER, ({ owner, overdue }) => [owner, { userId: overdue.stranger.id }]],
  matchContacts: [ANY_USER, ({ owner, overdue }) => [owner, { phones: [overdue.owner.phone] }]],
  lookUpNumber: [ANY_USER, ({ owner, overdue }) => [owner, { phone: overdue.owner.phone }]],
};
