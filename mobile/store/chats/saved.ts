import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conversation } from '@zagaye/contract';
import { storeRestored } from '../connection/slice';
import type { Listeners, RootState } from '../types';
import { chatsRestored, selectChats, type KnownChats } from './slice';
import { THREAD_PAGE } from './thread';

export const SAVED_CHATS = 50;
const PREVIEW_CHARACTERS = 200;
const MESSAGE_BUDGET_CHARACTERS = 200_000;
const SAVE_EVERY_MS = 500;

declare module '@/store/types' {
  interface RootState {
    savedChats: KnownChats;
  }
}

const initialState: KnownChats = { synced: null, byId: {}, threads: {} };

/** The part of the chats that is kept on the device. It is bounded however much has been read. */
export const savedChatsSlice = createSlice({
  name: 'savedChats',
  initialState,
  reducers: { chatsSaved: (_, { payload }: PayloadAction<KnownChats>) => payload },
});

const withShortPreview = ({ lastMessage, ...chat }: Conversation): Conversation => ({
  ...chat,
  lastMessage: lastMessage && {
    ...lastMessage,
    body: lastMessage.body?.slice(0, PREVIEW_CHARACTERS) ?? null,
  },
});

/** Takes every chat's newest message before the second newest of any, until the budget is spent. */
function worthSaving(state: RootState): KnownChats {
  const chats = selectChats(state).slice(0, SAVED_CHATS);
  const threads: KnownChats['threads'] = {};
  let room = MESSAGE_BUDGET_CHARACTERS;
  for (let depth = 1; depth <= THREAD_PAGE && room > 0; depth++) {
    for (const { id } of chats) {
      const message = state.chats.threads[id]?.at(-depth);
      if (!message) continue;
      room -= JSON.stringify(message).length;
      if (room > 0) (threads[id] ??= []).unshift(message);
    }
  }
  const byId = Object.fromEntries(chats.map((chat) => [chat.id, withShortPreview(chat)]));
  return { synced: state.chats.synced, byId, threads };
}

export function keepChatsOnDevice({ startListening }: Listeners) {
  startListening({
    actionCreator: storeRestored,
    effect: (_, { dispatch, getState }) => void dispatch(chatsRestored(getState().savedChats)),
  });

  startListening({
    predicate: (_, state, before) => state.chats !== before.chats,
    async effect(_, { dispatch, getState, delay, subscribe, unsubscribe }) {
      unsubscribe();
      await delay(SAVE_EVERY_MS);
      subscribe();
      dispatch(savedChatsSlice.actions.chatsSaved(worthSaving(getState())));
    },
  });
}
