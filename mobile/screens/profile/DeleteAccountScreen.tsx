import { useState, type ComponentProps } from 'react';
import { PinSheet } from '@/components/profile';
import { Outcome } from '@/components/profile/Outcome';
import { Button, Card, Header, Icon, QueryState, Row, Screen, Stack, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { useDeleteMeMutation, useGetDeletionBlockersQuery } from '@/store/profile/api';
import { sessionEnded } from '@/store/session';

type Point = Pick<ComponentProps<typeof Icon>, 'name' | 'tone'> & { text: string };

const CONSEQUENCES: Point[] = [
  { name: 'person-outline', text: 'Your profile, contacts, shop and uploads are erased.' },
  {
    name: 'chatbubble-outline',
    text: 'Your messages stay in other people’s chats, without your name.',
  },
  {
    name: 'people-outline',
    text: 'A room that you own passes to another member and becomes free.',
  },
  {
    name: 'receipt-outline',
    text: 'Payment records are kept with your legal name, as the law requires.',
  },
  { name: 'flag-outline', text: 'Any reports about you are kept for 90 days.' },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const dispatch = useAppDispatch();
  const query = useGetDeletionBlockersQuery();
  const [deleteMe] = useDeleteMeMutation();
  const [confirming, setConfirming] = useState(false);
  const isFree = query.data?.reasons.length === 0;
  if (confirming && !isFree) setConfirming(false);

  async function deleteWith(pin: string) {
    await deleteMe({ pin }).unwrap();
    dispatch(sessionEnded('This account was deleted.'));
  }

  const action = isFree ? (
    <Button variant="danger" label="Delete my account" onPress={() => setConfirming(true)} />
  ) : (
    <Button variant="secondary" label="Back to profile" onPress={() => navigation.goBack()} />
  );

  return (
    <Screen scroll header={<Header title="Delete account" />} footer={query.data && action}>
      <QueryState query={query}>
        {({ reasons }) =>
          isFree ? (
            <Explanation
              heading="This can’t be undone"
              message="You can sign up again later, but you’ll start afresh."
              points={CONSEQUENCES}
            />
          ) : (
            <Explanation
              heading="Your account can’t be deleted yet"
              message="So that nobody loses money, settle this first."
              points={reasons.map((text) => ({ name: 'alert-circle-outline', tone: 'late', text }))}
            />
          )
        }
      </QueryState>
      <PinSheet
        visible={confirming}
        title="Delete your account for good?"
        onSubmit={deleteWith}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}

function Explanation({
  heading,
  message,
  points,
}: {
  heading: string;
  message: string;
  points: Point[];
}) {
  return (
    <>
      <Outcome icon="trash-outline" tone="late" heading={heading} message={message} />
      <Card>
        <Stack role="list" gap="md">
          {points.map(({ text, name, tone = 'secondary' }, index) => (
            <Row key={index} role="listitem" gap="md" align="flex-start">
              <Icon name={name} tone={tone} />
              <Stack fill>
                <Text variant="subhead">{text}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </>
  );
}
