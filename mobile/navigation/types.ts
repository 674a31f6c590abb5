import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AuctionsParams } from '@/screens/auctions/params';
import type { ChatsParams } from '@/screens/chats/params';
import type { CirclesParams } from '@/screens/circles/params';
import type { MarketParams, MarketTabParams } from '@/screens/market/params';
import type { OrdersParams } from '@/screens/orders/params';
import type { ProfileParams } from '@/screens/profile/params';
import type { RoomsParams } from '@/screens/rooms/params';
import type { WalletParams } from '@/screens/wallet/params';

export type TabParams = {
  Chats: undefined;
  Rooms: undefined;
  Circles: undefined;
  Market: MarketTabParams;
  Wallet: undefined;
};

/** Every screen of the signed-in stack, with what it is opened with. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notices: undefined;
} & AuctionsParams &
  ChatsParams &
  CirclesParams &
  MarketParams &
  OrdersParams &
  ProfileParams &
  RoomsParams &
  WalletParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** An area's screens: a component for each name in its params. */
export type Screens<Params> = {
  [Name in keyof Params & keyof StackParams]: ComponentType<ScreenProps<Name>>;
};

export interface Tab<Name extends keyof TabParams> {
  screen: ComponentType<TabProps<Name>>;
  /** How many things in the tab wait for the user. It runs before the tab is first opened. */
  useBadge?: () => number;
}
