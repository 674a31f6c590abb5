import { formatNaira } from '@zagaye/contract';
import { findPerson, findPersonByPhone } from '../accounts/people';
import { refuseIfBlocked } from '../chat/blocks';
import { postCard, reviseCard } from '../chat/cards';
import { directConversationId } from '../chat/conversations';
import { deferNotice } from '../notifications/notify';
import type { PayablePurpose } from '../payments/purpose';
import { Refusal } from '../platform/refusal';
import { requireAmount } from './amount';
import { countNameLookup } from './name-lookups';

/** Money from one user to another, shown as a card in their chat. */
export const transfer: PayablePurpose<
  { userId: string },
  null,
  { userId?: string; phone?: string }
> = {
  name: 'transfer',
  shownAs: 'transfer',
  load: async () => null,

  async resolve(ctx, payerId, { userId, phone }) {
    const person = await (phone ? findPersonByPhone(ctx, phone) : findPerson(ctx, userId!));
    if (person?.id === payerId) {
      throw new Refusal('invalid_input', "You can't send money to yourself.", {
        field: 'recipient',
      });
    }
    await countNameLookup(ctx, payerId, person?.id ?? phone ?? userId!);
    if (!person) throw new Refusal('recipient_unavailable', "That person isn't on Zagaye.");
    await refuseIfBlocked(ctx, payerId, person.id);
    return { userId: person.id };
  },

  quote: async (ctx, { payerId, recipient, amountKobo }) => ({
    amountKobo: requireAmount(amountKobo),
    feeKobo: 0,
    to: recipient,
    description: 'Transfer',
    conversationId: await directConversationId(ctx, payerId, recipient.userId),
  }),

  async reserve(tx, payment) {
    postCard(tx, {
      conversationId: payment.conversationId!,
      senderId: payment.fromUserId!,
      kind: 'payment',
      refId: payment.id,
      body: `Sending ${formatNaira(payment.amountKobo)}`,
    });
  },

  async settle(tx, payment) {
    const amount = formatNaira(payment.amountKobo);
    reviseCard(tx, payment.id, `Sent ${amount}`);
    deferNotice(tx, [payment.toUserId!], {
      title: `You received ${amount}`,
      body: `From ${payment.fromLabel}`,
      link: `payments/${payment.id}`,
    });
  },

  async release(tx, payment) {
    reviseCard(tx, payment.id, `Payment of ${formatNaira(payment.amountKobo)} failed`);
  },

  async reverse(tx, payment) {
    reviseCard(tx, payment.id, `Payment of ${formatNaira(payment.amountKobo)} reversed`);
  },
};
