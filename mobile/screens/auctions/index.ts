import type { Screens } from '@/navigation/types';
import { AuctionEditorScreen } from './AuctionEditorScreen';
import { AuctionScreen } from './AuctionScreen';
import type { AuctionsParams } from './params';

export const auctionsScreens: Screens<AuctionsParams> = {
  Auction: AuctionScreen,
  AuctionEditor: AuctionEditorScreen,
};
