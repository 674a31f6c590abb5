import { isRoomMember, mayRemoveFromRoom, type Room, type RoomMember } from '@zagaye/contract';
import { ActionSheet, useConfirm } from '@/components/shared';
import { useOpenDirectChat } from '@/hooks/chats';
import { useAttempt } from '@/hooks/market';
import { useRemoveRoomMemberMutation, useSetRoomRoleMutation } from '@/store/rooms';

interface MemberActionsProps {
  room: Room;
  /** Anyone but the user herself. */
  member: RoomMember;
  onClose: () => void;
}

export function MemberActions({
  room: { id, myStanding },
  member: { userId, role, person },
  onClose,
}: MemberActionsProps) {
  const openChat = useOpenDirectChat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [setRole] = useSetRoomRoleMutation();
  const [removeMember] = useRemoveRoomMemberMutation();
  const isAdmin = role === 'admin';

  async function askToRemove() {
    const agreed = await confirm({
      title: `Remove ${person.displayName}?`,
      message: 'They can’t join again until the owner allows it. No fee is refunded.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await attempt(removeMember({ id, userId }), 'Member removed');
  }

  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={person.displayName}
      actions={[
        { label: 'Message', icon: 'chatbubble-outline', onPress: () => openChat(userId) },
        myStanding === 'owner' && {
          label: isAdmin ? 'Dismiss as admin' : 'Make admin',
          hint: 'Admins can remove members.',
          icon: 'shield-outline',
          onPress: () => attempt(setRole({ id, userId, role: isAdmin ? 'member' : 'admin' })),
        },
        isRoomMember(myStanding) &&
          mayRemoveFromRoom(myStanding, role) && {
            label: 'Remove from room',
            icon: 'person-remove-outline',
            destructive: true,
            onPress: askToRemove,
          },
      ]}
    />
  );
}
