import { useState } from 'react';
import { ShopWindow } from '@/components/market';
import { ReportSheet } from '@/components/profile';
import { OfflineNotice } from '@/components/shell';
import { Header, IconButton, QueryState, Screen } from '@/components/ui';
import { useMe } from '@/hooks';
import { useShareLink } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useGetShopQuery } from '@/store/market';

export function ShopScreen({ route }: ScreenProps<'Shop'>) {
  const { shopId } = route.params;
  const query = useGetShopQuery({ id: shopId });
  const shop = query.currentData;
  const me = useMe();
  const shareLink = useShareLink();
  const [isReporting, setIsReporting] = useState(false);

  const actions = shop && (
    <>
      <IconButton
        icon="share-social-outline"
        label="Share shop"
        onPress={() => shareLink(`shops/${shopId}`, `${shop.name} on Zagaye`)}
      />
      {shop.ownerId !== me.id && (
        <IconButton icon="flag-outline" label="Report shop" onPress={() => setIsReporting(true)} />
      )}
    </>
  );

  return (
    <Screen header={<Header title="Shop" actions={actions} />}>
      <OfflineNotice query={query} />
      <QueryState query={query}>{(loaded) => <ShopWindow shop={loaded} />}</QueryState>
      <ReportSheet
        subject={isReporting ? { kind: 'shop', id: shopId } : null}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}
