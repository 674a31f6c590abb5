import {
  formatNaira,
  ROOM_FEE,
  RoomDetails,
  serviceFeeKobo,
  typedNaira,
  type Room,
} from '@zagaye/contract';
import { z } from 'zod';
import { typedAmount } from '@/utils/market';

const NO_FEE = /^(free|[₦n#]?\s*0*(\.0*)?)$/i;

const typedFee = z
  .string()
  .trim()
  .transform((typed) => (NO_FEE.test(typed) ? undefined : typed))
  .pipe(typedNaira.default(0));

export const RoomForm = RoomDetails.extend({ feeKobo: typedFee.pipe(RoomDetails.shape.feeKobo) });

export const roomFormValues = (room?: Room) => ({
  photoUrl: room?.photoUrl ?? null,
  name: room?.name ?? '',
  description: room?.description ?? '',
  category: room?.category,
  feeKobo: room?.feeKobo ? typedAmount(room.feeKobo) : '',
});

export function feeHint(typed: string) {
  const feeKobo = RoomForm.shape.feeKobo.safeParse(typed).data;
  if (!feeKobo) {
    return `Leave it at ₦0 for a free room, or charge ${formatNaira(ROOM_FEE.minKobo)} to ${formatNaira(ROOM_FEE.maxKobo)}.`;
  }
  const serviceKobo = serviceFeeKobo(feeKobo);
  return `You receive ${formatNaira(feeKobo - serviceKobo)} from each new member, after the ${formatNaira(serviceKobo)} service fee.`;
}
