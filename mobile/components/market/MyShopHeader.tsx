import { describeCompletedOrders, type Shop } from '@zagaye/contract';
import { LiveAuctions } from '@/components/auctions';
import {
  Banner,
  Card,
  IconButton,
  RoundAction,
  Row,
  SectionLabel,
  Stack,
  Text,
} from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { useShareLink } from '@/hooks/market';
import { Gutter } from './Gutter';

interface MyShopHeaderProps {
  shop: Shop;
  /** Whether a list of items follows. */
  hasItems: boolean;
}

export function MyShopHeader({ shop, hasItems }: MyShopHeaderProps) {
  const navigation = useAppNavigation();
  const shareLink = useShareLink();
  const me = useMe();
  return (
    <Gutter>
      {me.tier === 0 && hasItems && (
        <Banner
          tone="due"
          icon="shield-outline"
          message="Buyers can’t pay you until your account is verified."
          action={{
            label: 'Verify to get paid',
            onPress: () => navigation.navigate('Verification'),
          }}
        />
      )}
      <Card>
        <Row align="flex-start">
          <Stack fill>
            <Text variant="title" numberOfLines={2}>
              {shop.name}
            </Text>
            <Text variant="footnote" tone="secondary">
              {describeCompletedOrders(shop.completedOrders)}
            </Text>
          </Stack>
          <IconButton
            icon="create-outline"
            tone="accent"
            label="Edit shop"
            onPress={() => navigation.navigate('ShopEditor', { shop })}
          />
        </Row>
        {shop.description ? (
          <Text variant="subhead" numberOfLines={3}>
            {shop.description}
          </Text>
        ) : null}
      </Card>
      {hasItems && (
        <Row gap="xs" align="flex-start">
          <RoundAction
            icon="add"
            label="Add item"
            onPress={() => navigation.navigate('ItemEditor', {})}
          />
          <RoundAction
            icon="hammer-outline"
            label="Start auction"
            onPress={() => navigation.navigate('AuctionEditor', { shopId: shop.id })}
          />
          <RoundAction
            icon="share-social-outline"
            label="Share shop"
            onPress={() => shareLink(`shops/${shop.id}`, `${shop.name} on Zagaye`)}
          />
        </Row>
      )}
      <LiveAuctions shopId={shop.id} />
      {hasItems && <SectionLabel label="Items" />}
    </Gutter>
  );
}
