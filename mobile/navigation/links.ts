import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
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

/**
 * Returns the most recent link, so that one received during sign-in opens after it. It is then
 * cleared, or Android would open it again each time it recreates the activity.
 */
function consumeLink() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['zagaye://', createURL('/')],
  config: linkConfig,
  getInitialURL: consumeLink,
  subscribe(openUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      clearInitialURL();
      openUrl(url);
    });
    return () => subscription.remove();
  },
  getPathFromState: pathOf,
};
