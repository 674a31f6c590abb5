import type { Conversation, Person } from '@zagaye/contract';
import { useState } from 'react';
import { ShopButton } from '@/components/orders';
import { ReportSheet } from '@/components/profile';
import { ActionSheet } from '@/components/shared';
import { Chip, Header, IconButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useBlocking } from '@/hooks/chats/useBlocking';
import { chatName, formatMemberCount, isReachable, peerIsDeleted } from '@/utils/chats';
import { ChatAvatar } from './ChatAvatar';

export function ConversationHeader({ chat }: { chat: Conversation }) {
  const navigation = useAppNavigation();
  const { peer, circleId, roomId } = chat;
  const subject = {
    divided: true,
    title: chatName(chat),
    avatar: <ChatAvatar chat={chat} size="sm" />,
  };

  if (peer) {
    return (
      <Header
        {...subject}
        actions={!peerIsDeleted(chat) && <PeerActions chat={chat} peer={peer} />}
      />
    );
  }

  function openDetails() {
    if (circleId) navigation.navigate('CircleDetail', { circleId });
    else if (roomId) navigation.navigate('Room', { roomId });
    else navigation.navigate('GroupInfo', { conversationId: chat.id });
  }

  return (
    <Header
      {...subject}
      subtitle={formatMemberCount(chat.memberCount)}
      onTitlePress={openDetails}
      actions={
        circleId ? (
          <Chip label="Circle" icon="sync-circle-outline" onPress={openDetails} />
        ) : (
          <IconButton
            icon="information-circle-outline"
            label={roomId ? 'Room info' : 'Group info'}
            onPress={openDetails}
          />
        )
      }
    />
  );
}

function PeerActions({ chat, peer }: { chat: Conversation; peer: Person }) {
  const { block, unblock } = useBlocking();
  const [open, setOpen] = useState<'menu' | 'report' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      {isReachable(chat) && <ShopButton sellerId={peer.id} />}
      <IconButton icon="ellipsis-vertical" label="More options" onPress={() => setOpen('menu')} />
      <ActionSheet
        visible={open === 'menu'}
        onClose={close}
        title={peer.displayName}
        actions={[
          chat.blocked
            ? { label: 'Unblock', icon: 'checkmark-circle-outline', onPress: () => unblock(peer) }
            : {
                label: 'Block',
                icon: 'ban-outline',
                destructive: true,
                onPress: () => block(peer),
              },
          {
            label: 'Report',
            icon: 'flag-outline',
            destructive: true,
            onPress: () => setOpen('report'),
          },
        ]}
      />
      <ReportSheet
        subject={open === 'report' ? { kind: 'user', id: peer.id } : null}
        onClose={close}
      />
    </>
  );
}
