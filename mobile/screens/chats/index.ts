import type { Screens, Tab } from '@/navigation/types';
import type { ChatsParams } from './params';

export const chatsScreens: Screens<ChatsParams> = {
  Conversation: () => null,
};

export const chatsTab: Tab<'Chats'> = { screen: () => null };
