import { zodResolver } from '@hookform/resolvers/zod';
import { NewGroup, type Person } from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { PeoplePicker, togglePerson } from '@/components/people';
import { OfflineNotice } from '@/components/shell';
import { Banner, Button, FormTextField, Header, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useCreateConversationMutation } from '@/store/chats/api';
import { formatMemberCount } from '@/utils/chats';
import { errorText } from '@/utils/errors';

const GroupName = NewGroup.pick({ title: true });

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(GroupName),
    defaultValues: { title: '' },
  });
  const [people, setPeople] = useState<Person[]>([]);
  const [clientId] = useState(randomUUID);
  const [createConversation, { isLoading, error }] = useCreateConversationMutation();

  const create = handleSubmit(async ({ title }) => {
    const { data } = await createConversation({
      type: 'group',
      clientId,
      title,
      userIds: people.map(({ id }) => id),
    });
    if (data) navigation.replace('Conversation', { conversationId: data.id });
  });

  const subtitle =
    people.length > 0 ? `${formatMemberCount(people.length + 1)}, with you` : 'Choose who is in it';
  const footer = (
    <>
      {error && <Banner tone="late" message={errorText(error)} />}
      <Button
        label="Create group"
        disabled={people.length === 0}
        busy={isLoading}
        onPress={create}
      />
    </>
  );
  return (
    <Screen padded header={<Header title="New group" subtitle={subtitle} />} footer={footer}>
      <OfflineNotice />
      <FormTextField control={control} name="title" label="Group name" autoCapitalize="words" />
      <PeoplePicker
        selected={people}
        onPick={(person) => setPeople(togglePerson(people, person))}
      />
    </Screen>
  );
}
