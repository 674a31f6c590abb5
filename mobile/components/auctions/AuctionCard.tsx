interface AuctionCardProps {
  auctionId: string;
}

export function AuctionCard(_props: AuctionCardProps) {
  return null;
}
