import type { Message } from '@zagaye/contract';
import { useState } from 'react';
import { ReportSheet } from '@/components/profile';
import { ActionSheet } from '@/components/shared';
import { useToast } from '@/components/ui';
import { useMe } from '@/hooks';
import { useOpenDirectChat } from '@/hooks/chats';
import { copyText } from '@/services/device';
import { DELETED_SENDER } from '@/utils/chats';
import { formatDateTime } from '@/utils/dates';

interface MessageMenuProps {
  /** The message that was held. Null shows nothing. */
  message: Message | null;
  /** In a group or room, the menu also offers a direct chat with the sender. */
  shared: boolean;
  onClose: () => void;
}

export function MessageMenu({ message, shared, onClose }: MessageMenuProps) {
  const me = useMe();
  const toast = useToast();
  const openDirectChat = useOpenDirectChat();
  const [reportedId, setReportedId] = useState<string | null>(null);
  const other = message?.senderId === me.id ? null : message?.sender;
  const words = message?.refId ? null : message?.body;

  async function copy(text: string) {
    if (await copyText(text)) toast.success('Copied');
  }

  return (
    <>
      {message && (words || other) ? (
        <ActionSheet
          visible
          onClose={onClose}
          title={(message.sender ?? DELETED_SENDER).displayName}
          subtitle={formatDateTime(message.sentAt)}
          actions={[
            !!words && { label: 'Copy text', icon: 'copy-outline', onPress: () => copy(words) },
            shared &&
              other && {
                label: 'Message privately',
                icon: 'chatbubble-outline',
                onPress: () => openDirectChat(other.id),
              },
            other && {
              label: 'Report message',
              icon: 'flag-outline',
              destructive: true,
              onPress: () => setReportedId(message.id),
            },
          ]}
        />
      ) : null}
      <ReportSheet
        subject={reportedId ? { kind: 'message', id: reportedId } : null}
        onClose={() => setReportedId(null)}
      />
    </>
  );
}
