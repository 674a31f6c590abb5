import { formatPhone, orderName, type Order } from '@zagaye/contract';
import { Card, IconButton, Row, Stack, Text, useToast } from '@/components/ui';
import { shareText } from '@/services/device';

/** Where an order goes, ready to pass on to a rider. Nothing for pickup. */
export function DeliveryDetails({ order }: { order: Order }) {
  const toast = useToast();
  if (!order.deliverTo) return null;

  const { address, landmark, phone } = order.deliverTo;
  const directions = [
    `Landmark: ${landmark}`,
    `${formatPhone(phone)} · ${order.buyer.displayName}`,
  ];
  async function share() {
    const outcome = await shareText([orderName(order), address, ...directions].join('\n'));
    if (outcome === 'copied') toast.success('Address copied');
  }

  return (
    <Card label="Delivery address">
      <Text variant="overline" tone="secondary">
        Deliver to
      </Text>
      <Row>
        <Stack fill gap="xxs">
          <Text selectable weight="medium">
            {address}
          </Text>
          <Text selectable variant="subhead" tone="secondary">
            {directions.join('\n')}
          </Text>
        </Stack>
        <IconButton icon="share-outline" tone="accent" label="Share address" onPress={share} />
      </Row>
    </Card>
  );
}
