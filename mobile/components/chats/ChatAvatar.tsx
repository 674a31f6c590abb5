import type { Conversation } from '@zagaye/contract';
import type { ComponentProps } from 'react';
import { Avatar } from '@/components/ui';
import { useMediaSource } from '@/hooks';
import { chatName } from '@/utils/chats';

interface ChatAvatarProps {
  chat: Conversation;
  size: ComponentProps<typeof Avatar>['size'];
}

export function ChatAvatar({ chat, size }: ChatAvatarProps) {
  const source = useMediaSource((chat.peer ?? chat).photoUrl, 'thumb');
  return <Avatar name={chatName(chat)} size={size} square={!chat.peer} source={source} />;
}
