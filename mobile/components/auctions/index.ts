export { AuctionActions, hasAuctionActions } from './AuctionActions';
export { AuctionCard } from './AuctionCard';
export { AuctionFacts } from './AuctionFacts';
export { BidRow } from './BidRow';
export { LiveAuctions } from './LiveAuctions';
