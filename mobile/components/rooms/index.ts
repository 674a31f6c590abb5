export { MemberList } from './MemberList';
export { RemovedList } from './RemovedList';
export { RoomCard } from './RoomCard';
export { RoomDetails } from './RoomDetails';
export { RoomDoor } from './RoomDoor';
export { RoomsField } from './RoomsField';
