import {
  createSelector,
  createSlice,
  current,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Conversation, Message, Page } from '@zagaye/contract';
import type { EventPayload } from '@/services/realtime/realtime';
import { chatsApi } from './api';
import { lastSeqOf, mergeMessages, THREAD_PAGE, type Thread } from './thread';

export interface KnownChats {
  /** Where the list's first page stood when it was last fetched. */
  synced: { version: string; nextCursor: string | null } | null;
  byId: Record<string, Conversation>;
  threads: Record<string, Thread>;
}

interface ChatsState extends KnownChats {
  nextCursor: string | null;
  /** The chats whose screens are mounted, which keep all that they have loaded. */
  openIds: string[];
}

declare module '@/store/types' {
  interface RootState {
    chats: ChatsState;
  }
}

const initialState: ChatsState = {
  synced: null,
  byId: {},
  threads: {},
  nextCursor: null,
  openIds: [],
};
const NO_MESSAGES: Thread = [];
const { endpoints } = chatsApi;

function addMessages(state: ChatsState, chatId: string, arrived: Message[]) {
  const thread = mergeMessages(current(state.threads)[chatId] ?? [], arrived);
  state.threads[chatId] = state.openIds.includes(chatId) ? thread : thread.slice(-THREAD_PAGE);
}

/** A reply can be older than what events, or reading while offline, have told this device. */
function mergeChat(state: ChatsState, fetched: Conversation) {
  const known = state.byId[fetched.id] ?? fetched;
  if (known.historyVersion !== fetched.historyVersion) delete state.threads[fetched.id];
  if (fetched.lastMessage) addMessages(state, fetched.id, [fetched.lastMessage]);

  const latest = lastSeqOf(known) > lastSeqOf(fetched) ? known : fetched;
  const readSeq = Math.max(known.readSeq, fetched.readSeq);
  const unreadCount = Math.min(latest.unreadCount, lastSeqOf(latest) - readSeq);
  state.byId[fetched.id] = { ...fetched, lastMessage: latest.lastMessage, readSeq, unreadCount };
}

function forgetChat(state: ChatsState, chatId: string) {
  delete state.byId[chatId];
  delete state.threads[chatId];
}

function setBlocked(state: ChatsState, userId: string, blocked: boolean) {
  const chat = Object.values(state.byId).find(({ peer }) => peer?.id === userId);
  if (chat) chat.blocked = blocked;
}

export const activeAt = (chat: Conversation) => chat.lastMessage?.sentAt ?? chat.createdAt;

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    chatsRestored: (state, { payload }: PayloadAction<KnownChats>) => ({
      ...state,
      ...payload,
      nextCursor: payload.synced?.nextCursor ?? null,
    }),
    chatsSynced(
      state,
      { payload }: PayloadAction<{ version: string; page: Page<Conversation>; goneIds: string[] }>,
    ) {
      const { version, page, goneIds } = payload;
      state.synced = { version, nextCursor: page.nextCursor };
      state.nextCursor = page.nextCursor;
      goneIds.forEach((chatId) => forgetChat(state, chatId));
      page.items.forEach((chat) => mergeChat(state, chat));
    },
    chatLeft: (state, { payload }: PayloadAction<string>) => forgetChat(state, payload),
    chatOpened(state, { payload }: PayloadAction<string>) {
      state.openIds.push(payload);
    },
    chatClosed(state, { payload }: PayloadAction<string>) {
      if (!state.openIds.includes(payload)) return;
      state.openIds.splice(state.openIds.indexOf(payload), 1);
      if (state.threads[payload]) addMessages(state, payload, []);
    },
    chatRead(state, { payload }: PayloadAction<{ id: string; seq: number }>) {
      const chat = state.byId[payload.id];
      if (!chat) return;
      chat.readSeq = payload.seq;
      chat.unreadCount = Math.min(chat.unreadCount, lastSeqOf(chat) - payload.seq);
    },
    messageArrived(state, { payload }: PayloadAction<{ message: Message; mine: boolean }>) {
      const { message, mine } = payload;
      const chat = state.byId[message.conversationId];
      if (!chat) return;
      addMessages(state, chat.id, [message]);
      if (message.seq <= lastSeqOf(chat)) return;
      chat.lastMessage = message;
      if (!mine) chat.unreadCount++;
    },
    cardRevised(state, { payload }: PayloadAction<EventPayload<'message:revised'>>) {
      const preview = state.byId[payload.conversationId]?.lastMessage;
      if (preview?.seq === payload.seq) preview.body = payload.body;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(
        isAnyOf(
          endpoints.getConversation.matchFulfilled,
          endpoints.refreshConversation.matchFulfilled,
          endpoints.createConversation.matchFulfilled,
          endpoints.addGroupMembers.matchFulfilled,
        ),
        (state, { payload }) => mergeChat(state, payload),
      )
      .addMatcher(endpoints.refreshConversation.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === 'not_found') forgetChat(state, meta.arg.originalArgs.id);
      })
      .addMatcher(endpoints.listOlderConversations.matchFulfilled, (state, { payload }) => {
        state.nextCursor = payload.nextCursor;
        payload.items.forEach((chat) => mergeChat(state, chat));
      })
      .addMatcher(endpoints.listMessages.matchFulfilled, (state, { payload, meta }) => {
        const { id, afterSeq } = meta.arg.originalArgs;
        if (!state.byId[id]) return;
        // More was missed than one page holds. The rest is paged in like any older history.
        if (afterSeq !== undefined && payload.nextCursor) delete state.threads[id];
        addMessages(state, id, payload.items);
      })
      .addMatcher(endpoints.blockUser.matchFulfilled, (state, { meta }) =>
        setBlocked(state, meta.arg.originalArgs.userId, true),
      )
      .addMatcher(endpoints.unblockUser.matchFulfilled, (state, { meta }) =>
        setBlocked(state, meta.arg.originalArgs.userId, false),
      ),
  selectors: {
    selectChat: (state, chatId: string): Conversation | undefined => state.byId[chatId],
    selectThread: (state, chatId: string) => state.threads[chatId] ?? NO_MESSAGES,
    /** Latest first. */
    selectChats: createSelector([(state: ChatsState) => state.byId], (byId) =>
      Object.values(byId).sort((a, b) => Date.parse(activeAt(b)) - Date.parse(activeAt(a))),
    ),
    selectChatsLoaded: (state) => state.synced !== null,
    selectOlderChatsCursor: (state) => state.nextCursor,
  },
});

export const {
  cardRevised,
  chatClosed,
  chatLeft,
  chatOpened,
  chatRead,
  chatsRestored,
  chatsSynced,
  messageArrived,
} = chatsSlice.actions;
export const { selectChat, selectChats, selectChatsLoaded, selectOlderChatsCursor, selectThread } =
  chatsSlice.selectors;
