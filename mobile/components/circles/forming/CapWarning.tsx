import { formatNaira, TIER_LIMITS } from '@zagaye/contract';
import { Banner } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';

/** Draws nothing unless the pot is above the cap that I have, or will have once verified. */
export function CapWarning({ potKobo }: { potKobo: number }) {
  const navigation = useAppNavigation();
  const capKobo = TIER_LIMITS[useMe().tier || 1].balanceCapKobo;
  if (capKobo === null || potKobo <= capKobo) return null;
  return (
    <Banner
      tone="due"
      icon="wallet-outline"
      title={`This pot is above your ${formatNaira(capKobo)} balance limit`}
      message={`At least ${formatNaira(potKobo - capKobo)} of it will be held for you until you spend some or verify more.`}
      action={{ label: 'Verify more', onPress: () => navigation.navigate('Verification') }}
    />
  );
}
