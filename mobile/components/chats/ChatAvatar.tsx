import type { Conversation } from '@zagaye/contract';
import type { ComponentProps } from 'react';
import { Avatar } from '@/components/ui';
import { useThumbnailSource } from '@/hooks';
import { useTheme } from '@/theme';
import { chatName } from '@/utils/chats';

interface ChatAvatarProps {
  chat: Conversation;
  size: NonNullable<ComponentProps<typeof Avatar>['size']>;
}

export function ChatAvatar({ chat, size }: ChatAvatarProps) {
  const source = useThumbnailSource((chat.peer ?? chat).photoUrl, useTheme().sizes.avatar[size]);
  return <Avatar name={chatName(chat)} size={size} square={!chat.peer} source={source} />;
}
