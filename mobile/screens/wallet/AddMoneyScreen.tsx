import { formatNaira, MAX_FUNDING_FEE_KOBO, type Wallet } from '@zagaye/contract';
import { useState } from 'react';
import { OfflineNotice } from '@/components/shell';
import { Banner, Button, Card, DetailRow, Header, Screen, Text, useToast } from '@/components/ui';
import { AccountCard } from '@/components/wallet/AccountCard';
import { OpenWallet } from '@/components/wallet/OpenWallet';
import type { ScreenProps } from '@/navigation/types';
import { shareText } from '@/services/device';

const TITLE = 'Add money';

export function AddMoneyScreen(props: ScreenProps<'AddMoney'>) {
  return (
    <OpenWallet title={TITLE}>
      {(wallet) => <FundingDetails {...props} wallet={wallet} />}
    </OpenWallet>
  );
}

function FundingDetails({
  route,
  navigation,
  wallet,
}: ScreenProps<'AddMoney'> & { wallet: Wallet }) {
  const toast = useToast();
  const totalKobo = wallet.balanceKobo + wallet.heldKobo - wallet.owedKobo;
  const [totalAtFirst] = useState(totalKobo);
  const shortfallKobo = route.params?.shortfallKobo;
  const stillShortKobo = (shortfallKobo ?? 0) - (totalKobo - totalAtFirst);

  async function share() {
    const outcome = await shareText(
      [wallet.accountName, wallet.bankName, wallet.accountNumber].join('\n'),
    );
    if (outcome === 'copied') toast.success('Account details copied');
  }

  return (
    <Screen
      scroll
      header={
        <>
          <Header title={TITLE} />
          <OfflineNotice />
        </>
      }
      footer={
        <>
          <Button variant="secondary" label="Share account details" onPress={share} />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      {shortfallKobo === undefined ? null : stillShortKobo > 0 ? (
        <Banner
          title={`You need ${formatNaira(stillShortKobo)} more`}
          message={`Send ${formatNaira(stillShortKobo + MAX_FUNDING_FEE_KOBO)} to cover the bank’s fee too.`}
        />
      ) : (
        <Banner tone="paid" title="You have enough now" message="Go back to finish paying." />
      )}
      <Text tone="secondary">
        Send a transfer to this account from any bank app, USSD code or POS agent. We will tell you
        when it lands.
      </Text>
      <AccountCard wallet={wallet} />
      <Card>
        <DetailRow
          label="Bank fee on a transfer"
          value={`${formatNaira(0)}–${formatNaira(MAX_FUNDING_FEE_KOBO)}`}
        />
        <Text variant="footnote" tone="secondary">
          The receipt shows what the bank took. Zagaye adds nothing.
        </Text>
      </Card>
    </Screen>
  );
}
