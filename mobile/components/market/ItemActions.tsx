import type { Item } from '@zagaye/contract';
import { ActionSheet, useConfirm } from '@/components/shared';
import { useAppNavigation } from '@/hooks';
import { useAttempt } from '@/hooks/market';
import { useDeleteItemMutation, useUpdateItemMutation } from '@/store/market';

interface ItemActionsProps {
  /** One of her own items. */
  item: Item;
  onClose: () => void;
}

export function ItemActions({ item, onClose }: ItemActionsProps) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem] = useDeleteItemMutation();

  const setHidden = (hidden: boolean) =>
    attempt(updateItem({ id: item.id, hidden }), hidden ? 'Hidden from buyers' : 'Back on sale');

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete ${item.title}?`,
      message: 'Orders and auctions that have already started will go on.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) await attempt(deleteItem({ id: item.id }), 'Item deleted');
  }

  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={item.title}
      actions={[
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => navigation.navigate('ItemEditor', { item }),
        },
        item.stock > 0 && {
          label: 'Start auction',
          icon: 'hammer-outline',
          onPress: () => navigation.navigate('AuctionEditor', { shopId: item.shopId, item }),
        },
        item.hidden
          ? { label: 'Show', icon: 'eye-outline', onPress: () => setHidden(false) }
          : { label: 'Hide', icon: 'eye-off-outline', onPress: () => setHidden(true) },
        { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: askToDelete },
      ]}
    />
  );
}
