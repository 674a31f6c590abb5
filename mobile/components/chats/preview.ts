import type { Conversation, Message } from '@zagaye/contract';
import type { IconName } from '@/components/ui';
import type { Unsent } from '@/store/chats/outbox';
import { formatSeconds } from '@/utils/chats';

const ICONS: Partial<Record<Message['kind'], IconName>> = {
  photo: 'image-outline',
  voice: 'mic-outline',
  order: 'bag-check-outline',
  auction: 'hammer-outline',
};

function summary({ kind, body, durationSec }: Message | Unsent) {
  if (kind === 'voice')
    return durationSec ? `Voice note · ${formatSeconds(durationSec)}` : 'Voice note';
  return body?.replace(/\s+/g, ' ') ?? 'Photo';
}

/** The line under a chat's name. What waits to be sent comes before what was last said. */
export function previewOf(
  chat: Conversation,
  myId: string,
  unsent?: Unsent,
): { text: string; icon?: IconName } {
  if (unsent?.refusal)
    return { text: `Not sent: ${summary(unsent)}`, icon: 'alert-circle-outline' };
  if (unsent) return { text: summary(unsent), icon: 'time-outline' };

  const message = chat.lastMessage;
  if (!message) return { text: 'No messages yet' };

  const mine = message.senderId === myId;
  if (message.kind === 'payment') {
    return {
      text: summary(message).replace(/^Sent /, mine ? 'You sent ' : 'You received '),
      icon: mine ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline',
    };
  }
  const speaker = !chat.peer && (mine ? 'You' : message.sender?.displayName.split(' ')[0]);
  return {
    text: speaker ? `${speaker}: ${summary(message)}` : summary(message),
    icon: ICONS[message.kind],
  };
}
