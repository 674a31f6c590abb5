import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { auctionsScreens } from '@/screens/auctions';
import { chatsScreens } from '@/screens/chats';
import { circlesScreens } from '@/screens/circles';
import { marketScreens } from '@/screens/market';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import { ordersScreens } from '@/screens/orders';
import { profileScreens } from '@/screens/profile';
import { roomsScreens } from '@/screens/rooms';
import { walletScreens } from '@/screens/wallet';
import { pathOf } from './links';
import { RouteFrame } from './RouteFrame';
import { Tabs } from './Tabs';
import type { Screens, StackParams } from './types';
import { useNotifications } from './useNotifications';

const { Navigator, Screen } = createNativeStackNavigator();

const screens: Screens<StackParams> = {
  Tabs,
  Notices: NoticesScreen,
  ...profileScreens,
  ...chatsScreens,
  ...walletScreens,
  ...ordersScreens,
  ...marketScreens,
  ...roomsScreens,
  ...auctionsScreens,
  ...circlesScreens,
};

export function SignedInStack() {
  useNotifications();
  return (
    <Navigator
      initialRouteName="Tabs"
      screenOptions={{ headerShown: false }}
      // A link can point an open screen at another chat or order, where nothing typed may follow.
      screenLayout={({ route, children }) => (
        <RouteFrame
          route={route}
          key={route.name === 'Tabs' ? route.name : pathOf({ routes: [route] })}
        >
          {children}
        </RouteFrame>
      )}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Navigator>
  );
}
