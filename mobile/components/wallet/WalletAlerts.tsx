import { formatNaira, type Wallet } from '@zagaye/contract';
import { Banner } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

interface WalletAlertsProps {
  wallet: Wallet;
}

/** Whatever keeps the balance from being the whole story. */
export function WalletAlerts({ wallet: { status, heldKobo, owedKobo } }: WalletAlertsProps) {
  const navigation = useAppNavigation();
  const verify = (label: string) => ({ label, onPress: () => navigation.navigate('Verification') });
  return (
    <>
      {status === 'none' && (
        <Banner
          icon="shield-checkmark-outline"
          title="Verify to open your account"
          message="Your BVN opens an account in your own name, to pay and be paid."
          action={verify('Verify now')}
        />
      )}
      {status === 'pending' && (
        <Banner
          tone="due"
          title="The bank is opening your account"
          message="We will tell you as soon as it is ready."
        />
      )}
      {status === 'frozen' && (
        <Banner
          tone="late"
          title="Your wallet is frozen"
          message="Your money is still here, but you can’t send it for now."
        />
      )}
      {heldKobo > 0 && (
        <Banner
          tone="due"
          title={`${formatNaira(heldKobo)} held`}
          message="It is yours, but above your balance limit. It joins your balance as you spend."
          action={verify('Verify more to free it')}
        />
      )}
      {owedKobo > 0 && (
        <Banner
          tone="late"
          title={`You owe ${formatNaira(owedKobo)}`}
          message="The bank took back more than your wallet held. The next money in covers it."
        />
      )}
    </>
  );
}
