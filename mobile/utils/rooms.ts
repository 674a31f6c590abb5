import { formatNaira, RoomCategory, type Room, type RoomStanding } from '@zagaye/contract';
import { counted } from './words';

const CATEGORY_LABELS: Record<RoomCategory, string> = {
  neighbourhood: 'Neighbourhood',
  trade: 'Trade',
  faith: 'Faith',
  class: 'Class',
  other: 'Other',
};

export const CATEGORY_OPTIONS = RoomCategory.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export const STANDING_PILLS = {
  owner: { label: 'Owner', tone: 'accent' },
  admin: { label: 'Admin', tone: 'accent' },
  member: { label: 'Member', tone: 'paid' },
  joining: { label: 'Processing', tone: 'due' },
  removed: { label: 'Removed', tone: 'late' },
} as const satisfies Record<RoomStanding, object>;

export const roomSummary = (room: Room) =>
  `${CATEGORY_LABELS[room.category]} · ${counted(room.memberCount, 'member')}`;

export const feeLabel = ({ feeKobo }: Room) => (feeKobo > 0 ? formatNaira(feeKobo) : 'Free');
