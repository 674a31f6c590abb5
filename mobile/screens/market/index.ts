import type { Screens, Tab } from '@/navigation/types';
import type { MarketParams } from './params';

export const marketScreens: Screens<MarketParams> = {
  Shop: () => null,
};

export const marketTab: Tab<'Market'> = { screen: () => null };
