import type { Area } from '../platform/area';
import { setWalletFrozen } from './freeze';
import { openPendingWallets, recordLateOpening } from './opening';

export const walletsArea: Area = {
  // Payments serves /wallet, because it alone knows what was sent today.
  endpoints: [],
  sweeps: [openPendingWallets],

  async onPartnerEvent(ctx, event) {
    if (event.type === 'account') await recordLateOpening(ctx, event.reference, event.opening);
  },

  async forgetUser(tx, userId) {
    await setWalletFrozen(tx, userId, true);
  },
};
