import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { UnfinishedPayment } from '@/components/payments';
import { chatsTab } from '@/screens/chats';
import { circlesTab } from '@/screens/circles';
import { marketTab } from '@/screens/market';
import { roomsTab } from '@/screens/rooms';
import { walletTab } from '@/screens/wallet';
import { RouteFrame } from './RouteFrame';
import { TabBar, type TabLooks } from './TabBar';
import type { TabParams } from './types';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

const LOOKS: TabLooks = {
  Chats: { icon: 'chatbubble', useBadge: chatsTab.useBadge },
  Rooms: { icon: 'people', useBadge: roomsTab.useBadge },
  Circles: { icon: 'sync-circle', useBadge: circlesTab.useBadge },
  Market: { icon: 'storefront', useBadge: marketTab.useBadge },
  Wallet: { icon: 'wallet', useBadge: walletTab.useBadge },
};

export function Tabs() {
  return (
    <>
      <Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <RouteFrame {...props} />}
        tabBar={(props) => <TabBar {...props} looks={LOOKS} />}
      >
        <Screen name="Chats" component={chatsTab.screen} />
        <Screen name="Rooms" component={roomsTab.screen} />
        <Screen name="Circles" component={circlesTab.screen} />
        <Screen name="Market" component={marketTab.screen} />
        <Screen name="Wallet" component={walletTab.screen} />
      </Navigator>
      <UnfinishedPayment />
    </>
  );
}
