import type { Screens } from '@/navigation/types';
import type { AuctionsParams } from './params';

export const auctionsScreens: Screens<AuctionsParams> = {
  Auction: () => null,
};
