import { eq } from 'drizzle-orm';
import type { OrderListener } from '../orders/listener';
import { changeAuction } from './change';
import { auctions } from './tables';

/** The order returns the held unit and tells both sides itself. */
export const followWinnersOrder: OrderListener = async (tx, orderId, outcome) => {
  const [auction] = await tx.db
    .select()
    .from(auctions)
    .where(eq(auctions.orderId, orderId))
    .for('no key update');
  if (auction) await changeAuction(tx, auction, { state: outcome === 'paid' ? 'paid' : 'unsold' });
};
