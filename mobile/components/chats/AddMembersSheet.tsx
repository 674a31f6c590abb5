import type { Person } from '@zagaye/contract';
import { useState } from 'react';
import { PeoplePicker, togglePerson } from '@/components/people';
import { Sheet } from '@/components/shared';
import { Banner, Button } from '@/components/ui';
import { useAddGroupMembersMutation } from '@/store/chats/api';
import { errorText } from '@/utils/errors';

interface AddMembersSheetProps {
  groupId: string;
  /** Who is in the group already. */
  memberIds: string[];
  onClose: () => void;
}

export function AddMembersSheet({ groupId, memberIds, onClose }: AddMembersSheetProps) {
  const [people, setPeople] = useState<Person[]>([]);
  const [addMembers, { isLoading, error }] = useAddGroupMembersMutation();

  async function add() {
    const { data } = await addMembers({ id: groupId, userIds: people.map(({ id }) => id) });
    if (data) onClose();
  }

  const footer = (
    <>
      {error && <Banner tone="late" message={errorText(error)} />}
      <Button label="Add to group" disabled={people.length === 0} busy={isLoading} onPress={add} />
    </>
  );
  return (
    <Sheet visible scroll={false} title="Add people" onClose={onClose} footer={footer}>
      <PeoplePicker
        selected={people}
        excludeIds={memberIds}
        onPick={(person) => setPeople(togglePerson(people, person))}
      />
    </Sheet>
  );
}
