import { describeCompletedOrders, type ListedShop } from '@zagaye/contract';
import { Avatar, Card, Icon, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { ItemTile } from './ItemTile';

const PREVIEW_PLACES = [0, 1, 2];

export function ShopCard({ shop }: { shop: ListedShop }) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Shop', { shopId: shop.id })}>
      <Row gap="md">
        <Avatar square name={shop.name} />
        <Stack fill>
          <Text variant="headline" numberOfLines={1}>
            {shop.name}
          </Text>
          <Text variant="footnote" tone="secondary">
            {describeCompletedOrders(shop.completedOrders)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size="sm" tone="secondary" />
      </Row>
      {shop.preview.length > 0 && (
        <Row align="flex-start">
          {PREVIEW_PLACES.map((place) => (
            <Stack key={place} fill>
              {shop.preview[place] && <ItemTile small item={shop.preview[place]} />}
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
}
