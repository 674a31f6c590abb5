import {
  after,
  AUCTION_RULES,
  AuctionDetails,
  DAY_MS,
  MINUTE_MS,
  typedNaira,
} from '@zagaye/contract';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Editor, ItemField } from '@/components/market';
import { RoomsField } from '@/components/rooms';
import { Banner, FormAmountField, FormDateTimeField } from '@/components/ui';
import { useNow } from '@/hooks';
import { useEditor } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useCreateAuctionMutation } from '@/store/auctions';

const AuctionForm = AuctionDetails.extend({
  startKobo: typedNaira.pipe(AuctionDetails.shape.startKobo),
  incrementKobo: typedNaira.pipe(AuctionDetails.shape.incrementKobo),
});

export function AuctionEditorScreen({ route, navigation }: ScreenProps<'AuctionEditor'>) {
  const [item, setItem] = useState(route.params.item);
  const [createAuction] = useCreateAuctionMutation();
  const now = useNow();
  const fromNow = (ms: number) => startOfMinute(after(now, ms)).toISOString();
  const editor = useEditor({
    schema: AuctionForm,
    values: {
      itemId: item?.id ?? '',
      startKobo: '',
      incrementKobo: '100',
      endsAt: fromNow(DAY_MS),
      roomIds: [],
    },
    save: (terms, clientId) => createAuction({ ...terms, clientId }).unwrap(),
    onSaved: ({ id }) => navigation.replace('Auction', { auctionId: id }),
  });
  const { control } = editor;
  const itemId = useController({ control, name: 'itemId' });
  const roomIds = useController({ control, name: 'roomIds' });

  return (
    <Editor title="New auction" editor={editor} submitLabel="Start auction">
      <ItemField
        shopId={route.params.shopId}
        item={item}
        onChange={(chosen) => {
          setItem(chosen);
          itemId.field.onChange(chosen.id);
        }}
        hint="One is set aside from your stock, and comes back if it doesn’t sell."
        error={itemId.fieldState.error?.message}
      />
      <FormAmountField
        control={control}
        name="startKobo"
        label="Starting bid"
        hint="The least you would sell it for."
      />
      <FormAmountField control={control} name="incrementKobo" label="Minimum increment" />
      <FormDateTimeField
        control={control}
        name="endsAt"
        label="End time"
        hint="Between 1 hour and 7 days from now."
        min={fromNow(AUCTION_RULES.shortestMs + MINUTE_MS)}
        max={fromNow(AUCTION_RULES.longestMs)}
      />
      <RoomsField
        label="Also post in"
        roomIds={roomIds.field.value ?? []}
        onChange={roomIds.field.onChange}
        error={roomIds.fieldState.error?.message}
      />
      <Banner tone="neutral" message="Once it starts, an auction can’t be changed or stopped." />
    </Editor>
  );
}
