import { createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type { Conversation } from '@zagaye/contract';
import { storeRestored } from '../connection/slice';
import { getJsonLength } from '../persistence/budget';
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

// `synced` is last, so that an interrupted write never stores a version newer than the chats.
const initialState: KnownChats = { byId: {}, threads: {}, synced: null };

/** The part of the chats that is kept on the device. It is bounded however much has been read. */
export const savedChatsSlice = createSlice({
  name: 'savedChats',
  initialState,
  reducers: { chatsSaved: (_, { payload }: PayloadAction<KnownChats>) => payload },
});

// Memoized, so that an unchanged chat keeps its reference and is not written again.
const truncatePreview = weakMapMemoize(({ lastMessage, ...chat }: Conversation): Conversation => ({
  ...chat,
  lastMessage: lastMessage && {
    ...lastMessage,
    body: lastMessage.body?.slice(0, PREVIEW_CHARACTERS) ?? null,
  },
}));

/** Takes every chat's newest message before the second newest of any, until the budget is spent. */
function selectChatsToSave(state: RootState): KnownChats {
  const chats = selectChats(state).slice(0, SAVED_CHATS);
  const threads: KnownChats['threads'] = {};
  let remainingCharacters = MESSAGE_BUDGET_CHARACTERS;
  for (let depth = 1; depth <= THREAD_PAGE && remainingCharacters > 0; depth++) {
    for (const { id } of chats) {
      const message = state.chats.threads[id]?.at(-depth);
      if (!message) continue;
      remainingCharacters -= getJsonLength(message);
      if (remainingCharacters > 0) (threads[id] ??= []).unshift(message);
    }
  }
  const byId = Object.fromEntries(chats.map((chat) => [chat.id, truncatePreview(chat)]));
  return { byId, threads, synced: state.chats.synced };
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
      dispatch(savedChatsSlice.actions.chatsSaved(selectChatsToSave(getState())));
    },
  });
}
