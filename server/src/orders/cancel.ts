import type { OrderEvent } from '@zagaye/contract';
import type { Tx } from '../platform/context';
import { returnStock } from '../shops/stock';
import { changeOrder } from './change';
import type { OrderListener } from './listener';
import type { OrderRecord } from './record';
import { byItem } from './stock';

/** Ends an order that nobody has paid for, or whose payment the bank took back. */
export async function callOff(
  tx: Tx,
  listener: OrderListener,
  order: OrderRecord,
  event: OrderEvent,
) {
  if (order.held) await listener(tx, order.id, 'cancelled');
  const hasUnshippedStock = order.state === 'paid' || (order.state === 'pending' && order.held);
  if (hasUnshippedStock) await returnStock(tx, byItem(order.lines));
  return changeOrder(tx, order, { state: 'cancelled', dueAt: null }, event);
}
