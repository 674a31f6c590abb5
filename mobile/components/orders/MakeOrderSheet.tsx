import { formatNaira, type Person } from '@zagaye/contract';
import { useState } from 'react';
import { Sheet } from '@/components/shared';
import { Button, DetailRow, EmptyState, QueryState } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useBasket, usePlaceOrder } from '@/hooks/orders';
import { useGetMyShopQuery } from '@/store/market';
import { AgreePricesSheet } from './catalogue/AgreePricesSheet';
import { Catalogue } from './catalogue/Catalogue';
import { countItems } from './wording';

const TITLE = 'Make an order';

interface MakeOrderSheetProps {
  buyer: Person;
  visible: boolean;
  onClose: () => void;
}

/** A seller writes down what she and her customer agreed in their chat. */
export function MakeOrderSheet(props: MakeOrderSheetProps) {
  const navigation = useAppNavigation();
  const myShop = useGetMyShopQuery();
  if (myShop.data) return <ChooseItems {...props} shopId={myShop.data.id} />;

  function openShop() {
    props.onClose();
    navigation.popTo('Tabs', { screen: 'Market', params: { segment: 'myShop' } });
  }
  return (
    <Sheet visible={props.visible} onClose={props.onClose} title={TITLE}>
      <QueryState query={myShop}>
        {() => (
          <EmptyState
            icon="storefront-outline"
            title="You have no shop yet"
            message="List what you sell, then take orders in any chat."
            action={{ label: 'Open your shop', onPress: openShop }}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

function ChooseItems({
  shopId,
  buyer,
  visible,
  onClose,
}: MakeOrderSheetProps & { shopId: string }) {
  const basket = useBasket(shopId, visible);
  const [pricing, setPricing] = useState(false);
  const { place } = usePlaceOrder(() => {
    setPricing(false);
    basket.reset();
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      scroll={false}
      title={TITLE}
      subtitle={`For ${buyer.displayName}`}
      footer={
        basket.lines.length > 0 && (
          <>
            <DetailRow
              strong
              label={countItems(basket.lines)}
              value={formatNaira(basket.totalKobo)}
            />
            <Button label="Continue" onPress={() => setPricing(true)} />
          </>
        )
      }
    >
      <Catalogue shopId={shopId} basket={basket} emptyMessage="Add one in Market, under My Shop." />
      {pricing && (
        <AgreePricesSheet
          lines={basket.lines}
          onSend={async (lines) => {
            const failure = await place({ shopId, buyerId: buyer.id, lines });
            if (failure) throw failure;
          }}
          onClose={() => setPricing(false)}
        />
      )}
    </Sheet>
  );
}
