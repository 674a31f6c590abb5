export { AuctionCard } from './AuctionCard';
