import { useUnreadChatCount } from '@/hooks/chats/useChatList';
import type { Screens, Tab } from '@/navigation/types';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ChatsScreen } from './ChatsScreen';
import { ConversationScreen } from './ConversationScreen';
import { GroupInfoScreen } from './GroupInfoScreen';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';
import type { ChatsParams } from './params';

export const chatsScreens: Screens<ChatsParams> = {
  Conversation: ConversationScreen,
  NewChat: NewChatScreen,
  NewGroup: NewGroupScreen,
  GroupInfo: GroupInfoScreen,
  BlockedPeople: BlockedPeopleScreen,
};

export const chatsTab: Tab<'Chats'> = { screen: ChatsScreen, useBadge: useUnreadChatCount };
