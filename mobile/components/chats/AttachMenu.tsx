import type { Conversation } from '@zagaye/contract';
import { useState } from 'react';
import { MakeOrderSheet } from '@/components/orders';
import { ActionSheet } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useGetMyShopQuery } from '@/store/market';

interface AttachMenuProps {
  /** Money and orders are offered only in a direct chat. */
  peer: Conversation['peer'];
  onGallery: () => void;
}

/** The composer's + button. */
export function AttachMenu({ peer, onGallery }: AttachMenuProps) {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<'menu' | 'order' | null>(null);
  const { data: shop } = useGetMyShopQuery(undefined, {
    skip: !peer,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const close = () => setOpen(null);

  return (
    <>
      <IconButton icon="add" tone="secondary" label="Attach" onPress={() => setOpen('menu')} />
      <ActionSheet
        visible={open === 'menu'}
        onClose={close}
        title="Add to chat"
        actions={[
          { label: 'Photo from gallery', icon: 'images-outline', onPress: onGallery },
          peer && {
            label: 'Send money',
            icon: 'arrow-up-circle-outline',
            onPress: () => navigation.navigate('Send', { person: peer }),
          },
          peer &&
            shop && {
              label: 'Make an order',
              icon: 'bag-add-outline',
              onPress: () => setOpen('order'),
            },
        ]}
      />
      {peer && shop && <MakeOrderSheet buyer={peer} visible={open === 'order'} onClose={close} />}
    </>
  );
}
