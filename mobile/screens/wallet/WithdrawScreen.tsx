import { zodResolver } from '@hookform/resolvers/zod';
import { BankAccount, formatNaira, typedNaira } from '@zagaye/contract';
import { Controller, useForm } from 'react-hook-form';
import { OfflineNotice } from '@/components/shell';
import {
  Button,
  FormAmountField,
  FormTextField,
  Header,
  IconDisc,
  ListRow,
  Screen,
  TextLink,
} from '@/components/ui';
import { BankField } from '@/components/wallet/BankField';
import { OpenWallet } from '@/components/wallet/OpenWallet';
import { useOnline } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { itemsOf } from '@/store/pages';
import { useListPaymentsInfiniteQuery } from '@/store/wallet';

const TITLE = 'Withdraw';
const WithdrawForm = BankAccount.extend({ amount: typedNaira });
const CHECK = { shouldValidate: true };

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const online = useOnline();
  const withdrawals = useListPaymentsInfiniteQuery({ purpose: 'withdrawal', limit: 1 });
  const last = itemsOf(withdrawals.data)[0]?.recipient;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(WithdrawForm),
    defaultValues: { bankCode: '', accountNumber: '', amount: '' },
  });

  const confirm = handleSubmit(({ amount, ...recipient }) =>
    navigation.navigate('PaymentConfirm', {
      request: { purpose: 'withdrawal', recipient, amountKobo: amount },
    }),
  );

  return (
    <OpenWallet title={TITLE}>
      {({ balanceKobo }) => (
        <Screen
          scroll
          header={
            <>
              <Header title={TITLE} />
              <OfflineNotice />
            </>
          }
          footer={<Button label="Continue" disabled={!online} onPress={confirm} />}
        >
          {last && (
            <ListRow
              title="Use my last account"
              subtitle={`${last.bankName} · ${last.accountName}`}
              leading={<IconDisc icon="time-outline" />}
              onPress={() => {
                setValue('bankCode', last.bankCode ?? '', CHECK);
                setValue('accountNumber', last.accountNumber ?? '', CHECK);
              }}
            />
          )}
          <Controller
            control={control}
            name="bankCode"
            render={({ field, fieldState }) => (
              <BankField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="accountNumber"
            label="Account number"
            hint="You will see the name on it before you pay."
            keyboardType="number-pad"
          />
          <FormAmountField
            control={control}
            name="amount"
            label="Amount"
            hint="Withdrawals are free."
          />
          {balanceKobo > 0 && (
            <TextLink
              label={`Withdraw all ${formatNaira(balanceKobo)}`}
              onPress={() => setValue('amount', formatNaira(balanceKobo).slice(1), CHECK)}
            />
          )}
        </Screen>
      )}
    </OpenWallet>
  );
}
