export { useAuctionPayment } from './useAuctionPayment';
