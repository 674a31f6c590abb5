import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import type { StackParams } from './types';

export const linkConfig: NonNullable<LinkingOptions<StackParams>['config']> = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Chats: '',
        Rooms: 'rooms',
        Circles: 'circles',
        Market: 'market',
        Wallet: 'wallet',
      },
    },
    Conversation: 'chats/:conversationId',
    Order: 'orders/:orderId',
    CircleDetail: 'circles/:circleId',
    Receipt: 'payments/:paymentId',
    Room: 'rooms/:roomId',
    Shop: 'shops/:shopId',
    Auction: 'auctions/:auctionId',
    Verification: 'verification',
    Profile: 'profile',
    Notices: 'notices',
    Takings: 'takings',
    Transactions: 'transactions',
  },
};

/**
 * A screen with no path, such as a payment, keeps the address of the one beneath it. So no link
 * can open it, and a browser reload comes back to where it was opened from.
 */
export function pathOf(state: Parameters<typeof getPathFromState>[0]): string {
  const routes = state.routes.filter(({ name }) => name in linkConfig.screens).slice(-1);
  return routes.length > 0 ? getPathFromState({ routes } as typeof state, linkConfig) : '/';
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['zagaye://', createURL('/')],
  config: linkConfig,
  // The latest link rather than the launch's, so that one tapped during sign-in opens after it.
  getInitialURL: getLinkingURL,
  getPathFromState: pathOf,
};
