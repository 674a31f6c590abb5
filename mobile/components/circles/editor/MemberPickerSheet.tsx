import { CIRCLE_LIMITS, type Person } from '@zagaye/contract';
import { PeoplePicker, togglePerson } from '@/components/people';
import { Sheet } from '@/components/shared';
import { Button, useToast } from '@/components/ui';
import { useMe } from '@/hooks';
import { counted } from '@/utils/words';

interface MemberPickerSheetProps {
  visible: boolean;
  /** In payout order, the organiser included. A new member is appended. */
  members: Person[];
  onChange: (members: Person[]) => void;
  onClose: () => void;
}

export function MemberPickerSheet({ visible, members, onChange, onClose }: MemberPickerSheetProps) {
  const myId = useMe().id;
  const toast = useToast();

  function toggleMember(person: Person) {
    const nextMembers = togglePerson(members, person);
    if (nextMembers.length <= CIRCLE_LIMITS.maxMembers) onChange(nextMembers);
    else toast.error(`A circle can have ${CIRCLE_LIMITS.maxMembers} members at most`);
  }

  return (
    <Sheet
      visible={visible}
      scroll={false}
      title="Add members"
      subtitle={`${counted(members.length, 'member')}, counting you`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <PeoplePicker
        selected={members.filter(({ id }) => id !== myId)}
        excludeIds={[myId]}
        onPick={toggleMember}
      />
    </Sheet>
  );
}
