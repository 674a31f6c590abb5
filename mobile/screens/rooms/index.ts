import type { Screens, Tab } from '@/navigation/types';
import type { RoomsParams } from './params';

export const roomsScreens: Screens<RoomsParams> = {
  Room: () => null,
};

export const roomsTab: Tab<'Rooms'> = { screen: () => null };
