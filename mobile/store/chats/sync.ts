import { routes, type Message } from '@zagaye/contract';
import type { CachedResource } from '../revalidation/revalidate';
import { selectUser } from '../session';
import type { AppThunk, Listeners, RootState } from '../types';
import { chatsApi } from './api';
import { SAVED_CHATS } from './saved';
import {
  cardRevised,
  chatLeft,
  chatsSynced,
  messageArrived,
  selectChat,
  selectChats,
} from './slice';
import { lastSeqOf } from './thread';

const { refreshConversation, syncConversations } = chatsApi.endpoints;

const refreshChat = (id: string) => refreshConversation.initiate({ id }, { track: false });

/** Brings the list up to date, which costs a few bytes if it already is. Returns what went wrong. */
export const syncChats = (): AppThunk<Promise<unknown>> => async (dispatch, getState) => {
  const { synced, byId } = getState().chats;
  const { data, error } = await dispatch(
    syncConversations.initiate({ version: synced?.version }, { track: false }),
  );
  if (!data?.page) return error;

  // A chat that the page lacks was left, or is on a later page. Only an open one is worth asking about.
  const { version, page } = data;
  const absentIds = Object.keys(byId).filter((id) => !page.items.some((chat) => chat.id === id));
  const isOpen = (id: string) => getState().chats.openIds.includes(id);
  dispatch(chatsSynced({ version, page, goneIds: absentIds.filter((id) => !isOpen(id)) }));
  absentIds.filter(isOpen).forEach((id) => dispatch(refreshChat(id)));
};

/** The list's first page as events have updated it, which equals the server's if none was missed. */
export function selectChatListResource(state: RootState): CachedResource {
  const { synced, nextCursor } = state.chats;
  const chats = selectChats(state);
  const hasNextPage = chats.length > SAVED_CHATS || nextCursor !== null;
  const firstPage = {
    path: routes.listConversations.path,
    input: { limit: SAVED_CHATS },
    data: { items: chats.slice(0, SAVED_CHATS), nextCursor: hasNextPage },
  };
  return { replies: synced ? [firstPage] : [], refetch: syncChats() };
}

export const receiveMessage =
  (message: Message): AppThunk =>
  (dispatch, getState) => {
    const chat = selectChat(getState(), message.conversationId);
    dispatch(messageArrived({ message, mine: message.senderId === selectUser(getState())?.id }));
    if (!chat || message.seq > lastSeqOf(chat) + 1) dispatch(refreshChat(message.conversationId));
  };

export function followChats({ onEvent }: Listeners) {
  onEvent('message:new', (message, { dispatch }) => dispatch(receiveMessage(message)));
  onEvent('message:revised', (revision, { dispatch }) => dispatch(cardRevised(revision)));
  onEvent('conversation:left', ({ conversationId }, { dispatch }) =>
    dispatch(chatLeft(conversationId)),
  );
  onEvent('conversation:update', ({ conversationId }, { dispatch }) => {
    dispatch(refreshChat(conversationId));
    dispatch(chatsApi.util.invalidateTags(['GroupMembers']));
  });
}
