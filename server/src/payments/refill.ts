import { PLATFORM } from '../ledger/accounts';
import type { Tx } from '../platform/context';
import { scopeKey } from './present';
import type { Purpose } from './purpose';
import { startDraft } from './start';
import type { PaymentRow } from './tables';

/** A pot must give out exactly what went in, so the platform makes good what the partner takes. */
export function refillPot(tx: Tx, potId: string, loss: PaymentRow) {
  startDraft(tx, refill, {
    scopedKey: scopeKey('refill', loss.id),
    fromAccountId: PLATFORM,
    fromLabel: 'Zagaye',
    senderName: 'Zagaye',
    toAccountId: potId,
    toLabel: 'Circle pot',
    recipientName: 'Circle pot',
    amountKobo: loss.amountKobo,
    feeKobo: 0,
    recipient: {},
    description: 'Bank charge made good',
  });
}

export const refill: Purpose = {
  name: 'pot_refill',
  shownAs: 'funding',
  load: async () => null,
  reverse: async (tx, payment) => refillPot(tx, payment.toAccountId, payment),
};
