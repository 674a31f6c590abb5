import type { Screens, Tab } from '@/navigation/types';
import type { CirclesParams } from './params';

export const circlesScreens: Screens<CirclesParams> = {
  CircleDetail: () => null,
};

export const circlesTab: Tab<'Circles'> = { screen: () => null };
