import {
  describeCompletedOrders,
  formatNaira,
  type DeliveryAddress,
  type Order,
} from '@zagaye/contract';
import { useState } from 'react';
import { Sheet } from '@/components/shared';
import { OfflineNotice } from '@/components/shell';
import {
  Banner,
  Button,
  DetailRow,
  Icon,
  Row,
  SegmentedControl,
  Stack,
  Text,
  TextLink,
} from '@/components/ui';
import { useOnline } from '@/hooks';
import { useBasket, usePlaceOrder } from '@/hooks/orders';
import { useAppSelector } from '@/store/hooks';
import { useGetShopQuery } from '@/store/market';
import { selectLastAddress } from '@/store/orders/last-address';
import { errorText, isOutcomeUnknown } from '@/utils/errors';
import { Catalogue } from './catalogue/Catalogue';
import { AddressSheet } from './sheets/AddressSheet';
import { countItems } from './wording';

const FULFILMENTS = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'delivery', label: 'Delivery' },
] as const;

interface ShopSheetProps {
  shopId: string;
  visible: boolean;
  onClose: () => void;
  /** The basket starts with one of this. */
  firstItemId?: string;
}

/** A shop's catalogue. Placing the order leads to its card in the chat with the seller. */
export function ShopSheet(props: ShopSheetProps) {
  return <Checkout key={`${props.shopId}:${props.firstItemId}`} {...props} />;
}

function Checkout({ shopId, visible, onClose, firstItemId }: ShopSheetProps) {
  const { data: shop } = useGetShopQuery({ id: shopId }, { skip: !visible });
  const basket = useBasket(shopId, visible, firstItemId);
  const online = useOnline();
  const lastAddress = useAppSelector(selectLastAddress);
  const [deliverTo, setDeliverTo] = useState<DeliveryAddress | null>(null);
  const [editingAddress, setEditingAddress] = useState(false);
  const { place, busy, error, refusedItemId, forgetError } = usePlaceOrder(() => {
    basket.reset();
    onClose();
  });
  const lines = basket.lines.map(({ id, qty }) => ({ itemId: id, qty }));

  function choose(fulfilment: Order['fulfilment']) {
    setDeliverTo(fulfilment === 'pickup' ? null : lastAddress);
    setEditingAddress(fulfilment === 'delivery' && !lastAddress);
  }

  // A hidden, deleted or sold-out item has no stepper in the catalogue to take it out of the basket.
  const refusedLine = basket.lines.find(({ id }) => id === refusedItemId);
  const removeAction = refusedLine && {
    label: 'Remove it',
    onPress() {
      basket.setQty(refusedLine, 0);
      forgetError();
    },
  };
  const failure = error ? (
    <Banner
      tone="late"
      title={refusedLine?.title}
      message={errorText(error)}
      action={removeAction}
    />
  ) : null;
  const checkout = (
    <>
      <SegmentedControl<Order['fulfilment']>
        label="Pickup or delivery"
        options={FULFILMENTS}
        value={deliverTo ? 'delivery' : 'pickup'}
        onChange={choose}
      />
      {deliverTo && (
        <Row>
          <Icon name="location-outline" tone="secondary" />
          <Stack fill>
            <Text variant="subhead" numberOfLines={1}>
              {deliverTo.address}
            </Text>
            <Text variant="caption" tone="secondary">
              The seller adds the charge
            </Text>
          </Stack>
          <TextLink label="Change" onPress={() => setEditingAddress(true)} />
        </Row>
      )}
      <DetailRow strong label={countItems(lines)} value={formatNaira(basket.totalKobo)} />
      {failure}
      <Button
        label={error && isOutcomeUnknown(error) ? 'Try again' : 'Place order'}
        busy={busy}
        disabled={!online}
        onPress={() => place({ shopId, lines, deliverTo })}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      onClose={() => {
        if (error) forgetError();
        onClose();
      }}
      scroll={false}
      title={shop?.name ?? 'Shop'}
      subtitle={shop && describeCompletedOrders(shop.completedOrders)}
      footer={lines.length > 0 ? checkout : failure}
    >
      <OfflineNotice />
      <Catalogue
        shopId={shopId}
        basket={basket}
        firstItemId={firstItemId}
        emptyMessage="Ask the seller what is for sale."
      />
      {editingAddress && (
        <AddressSheet
          onSave={(address) => {
            setDeliverTo(address);
            setEditingAddress(false);
          }}
          onClose={() => setEditingAddress(false)}
        />
      )}
    </Sheet>
  );
}
