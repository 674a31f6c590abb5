import { describeCompletedOrders, type Shop } from '@zagaye/contract';
import { LiveAuctions } from '@/components/auctions';
import { Avatar, Button, Card, Icon, Row, SectionLabel, Stack, Text } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { useOpenDirectChat } from '@/hooks/chats';
import { Gutter } from './Gutter';
import { ShopDescription } from './ShopDescription';

/** What a visitor sees above a shop's items. */
export function ShopFront({ shop }: { shop: Shop }) {
  const navigation = useAppNavigation();
  const openChat = useOpenDirectChat();
  const me = useMe();
  return (
    <Gutter>
      <Card>
        <Row gap="md">
          <Avatar square size="lg" name={shop.name} />
          <Stack fill>
            <Text variant="title">{shop.name}</Text>
            <Text variant="footnote" tone="secondary">
              {describeCompletedOrders(shop.completedOrders)}
            </Text>
          </Stack>
        </Row>
        {shop.description ? <ShopDescription description={shop.description} /> : null}
        <Row gap="xs" align="flex-start">
          <Icon
            name={shop.ownerVerified ? 'shield-checkmark' : 'shield-outline'}
            size="sm"
            tone={shop.ownerVerified ? 'paid' : 'due'}
          />
          <Stack fill>
            <Text variant="footnote" tone="secondary">
              {shop.owner.displayName} ·{' '}
              {shop.ownerVerified ? 'Identity verified' : 'Not verified, so can’t be paid yet'}
            </Text>
          </Stack>
        </Row>
        {shop.ownerId === me.id ? (
          <Button
            small
            variant="tinted"
            label="Manage my shop"
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Market', params: { segment: 'myShop' } })
            }
          />
        ) : (
          <Button
            small
            variant="tinted"
            icon="chatbubble-outline"
            label="Message the seller"
            onPress={() => openChat(shop.ownerId)}
          />
        )}
      </Card>
      <LiveAuctions shopId={shop.id} />
      <SectionLabel label="Items" />
    </Gutter>
  );
}
