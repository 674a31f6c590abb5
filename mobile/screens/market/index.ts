import { useToShipCount } from '@/hooks/orders';
import type { Screens, Tab } from '@/navigation/types';
import { ItemEditorScreen } from './ItemEditorScreen';
import { MarketScreen } from './MarketScreen';
import type { MarketParams } from './params';
import { ShopEditorScreen } from './ShopEditorScreen';
import { ShopScreen } from './ShopScreen';

export const marketScreens: Screens<MarketParams> = {
  Shop: ShopScreen,
  ShopEditor: ShopEditorScreen,
  ItemEditor: ItemEditorScreen,
};

export const marketTab: Tab<'Market'> = { screen: MarketScreen, useBadge: useToShipCount };
