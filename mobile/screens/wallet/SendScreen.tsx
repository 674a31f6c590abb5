import { zodResolver } from '@hookform/resolvers/zod';
import { formatNaira, note, typedNaira } from '@zagaye/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PeoplePicker } from '@/components/people';
import { OfflineNotice, PersonAvatar } from '@/components/shell';
import {
  Button,
  FormAmountField,
  FormTextField,
  Header,
  ListRow,
  Screen,
  TextLink,
} from '@/components/ui';
import { OpenWallet } from '@/components/wallet/OpenWallet';
import { useOnline } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

const TITLE = 'Send money';
const SendForm = z.object({ amount: typedNaira, note });

export function SendScreen({ route, navigation }: ScreenProps<'Send'>) {
  const online = useOnline();
  const [person, setPerson] = useState(route.params?.person);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(SendForm),
    defaultValues: { amount: '', note: '' },
  });
  const header = (
    <>
      <Header title={TITLE} />
      <OfflineNotice />
    </>
  );

  const confirmTo = (userId: string) =>
    handleSubmit((form) =>
      navigation.navigate('PaymentConfirm', {
        request: { purpose: 'transfer', recipient: { userId }, amountKobo: form.amount },
        note: form.note,
      }),
    );

  return (
    <OpenWallet title={TITLE}>
      {({ balanceKobo }) =>
        person ? (
          <Screen
            scroll
            header={header}
            footer={<Button label="Continue" disabled={!online} onPress={confirmTo(person.id)} />}
          >
            <ListRow
              title={person.displayName}
              leading={<PersonAvatar person={person} />}
              action={<TextLink label="Change" onPress={() => setPerson(undefined)} />}
            />
            <FormAmountField
              autoFocus
              control={control}
              name="amount"
              label="Amount"
              hint={`Your balance is ${formatNaira(balanceKobo)}`}
            />
            <FormTextField
              control={control}
              name="note"
              label="Note (optional)"
              placeholder="What is it for?"
            />
          </Screen>
        ) : (
          <Screen header={header}>
            <PeoplePicker onPick={setPerson} />
          </Screen>
        )
      }
    </OpenWallet>
  );
}
