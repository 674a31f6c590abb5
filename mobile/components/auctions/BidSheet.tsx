import { formatNaira, lowestBidKobo, parseNaira, type Auction } from '@zagaye/contract';
import { useState } from 'react';
import { RefusalNotice } from '@/components/payments';
import { Sheet } from '@/components/shared';
import { AmountField, Button, DetailRow, Text, useToast } from '@/components/ui';
import { usePlaceBidMutation } from '@/store/auctions';
import { priceOf } from '@/utils/auctions';
import { toFailure, type Failure } from '@/utils/errors';
import { typedAmount } from '@/utils/market';
import { AuctionStatus } from './AuctionStatus';

interface BidSheetProps {
  auction: Auction;
  onClose: () => void;
}

export function BidSheet({ auction, onClose }: BidSheetProps) {
  const toast = useToast();
  const [placeBid, { isLoading }] = usePlaceBidMutation();
  const lowestKobo = lowestBidKobo(auction);
  // Filled in once: a rival's bid must never raise hers just as she taps.
  const [typed, setTyped] = useState(typedAmount(lowestKobo));
  const [failure, setFailure] = useState<Failure>();
  const amount = parseNaira(typed);
  const isAboutAmount = failure?.field === 'amountKobo';

  async function submit() {
    if (amount.problem !== undefined) {
      return setFailure({ code: 'invalid_input', field: 'amountKobo', message: amount.problem });
    }
    try {
      await placeBid({ id: auction.id, amountKobo: amount.kobo }).unwrap();
      toast.success(`You bid ${formatNaira(amount.kobo)}`);
      onClose();
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  return (
    <Sheet
      visible
      title="Place a bid"
      subtitle={auction.title}
      onClose={onClose}
      footer={
        <Button
          label={amount.kobo ? `Bid ${formatNaira(amount.kobo)}` : 'Bid'}
          busy={isLoading}
          onPress={submit}
        />
      }
    >
      <AuctionStatus auction={auction} />
      <DetailRow {...priceOf(auction)} />
      <AmountField
        label="Your bid"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setFailure(undefined);
        }}
        hint={`${formatNaira(lowestKobo)} or more`}
        error={isAboutAmount ? failure.message : undefined}
      />
      {failure && !isAboutAmount && <RefusalNotice error={failure} onLeave={onClose} />}
      <Text variant="footnote" tone="secondary">
        A bid can’t be taken back. You pay nothing now; if you win, you have 24 hours to pay.
      </Text>
    </Sheet>
  );
}
