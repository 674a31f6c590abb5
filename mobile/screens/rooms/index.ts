import type { Screens, Tab } from '@/navigation/types';
import type { RoomsParams } from './params';
import { RoomEditorScreen } from './RoomEditorScreen';
import { RoomMembersScreen } from './RoomMembersScreen';
import { RoomScreen } from './RoomScreen';
import { RoomsScreen } from './RoomsScreen';

export const roomsScreens: Screens<RoomsParams> = {
  Room: RoomScreen,
  RoomEditor: RoomEditorScreen,
  RoomMembers: RoomMembersScreen,
};

export const roomsTab: Tab<'Rooms'> = { screen: RoomsScreen };
