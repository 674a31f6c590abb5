import { zodResolver } from '@hookform/resolvers/zod';
import { BankAccount, formatNaira, typedNaira, type Wallet } from '@zagaye/contract';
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
      {(wallet) => (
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
          <MaximumAmountLink
            wallet={wallet}
            onSelect={(amountKobo) => setValue('amount', formatNaira(amountKobo).slice(1), CHECK)}
          />
        </Screen>
      )}
    </OpenWallet>
  );
}

interface MaximumAmountLinkProps {
  wallet: Wallet;
  onSelect: (amountKobo: number) => void;
}

/** Offers the largest amount that the balance and both sending limits allow. */
function MaximumAmountLink({ wallet: { balanceKobo, limits }, onSelect }: MaximumAmountLinkProps) {
  const maximumKobo = Math.min(balanceKobo, limits.perPaymentKobo, limits.leftTodayKobo);
  if (maximumKobo === 0) return null;
  const amount = formatNaira(maximumKobo);
  return (
    <TextLink
      label={
        maximumKobo === balanceKobo ? `Withdraw all ${amount}` : `Withdraw my limit, ${amount}`
      }
      onPress={() => onSelect(maximumKobo)}
    />
  );
}
