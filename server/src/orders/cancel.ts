import type { OrderEvent } from '@zagaye/contract';
import type { Tx } from '../platform/context';
import { returnStock } from '../shops/stock';
import { changeOrder } from './change';
import type { OrderListener } from './listener';
import type { OrderRecord } from './record';

/** Ends an order that nobody has paid for, or whose payment the bank took back. */
export async function callOff(
  tx: Tx,
  listener: OrderListener,
  order: OrderRecord,
  event: OrderEvent,
) {
  if (order.held) await listener(tx, order.id, 'cancelled');
  await returnStock(tx, order.setAside);
  return changeOrder(tx, order, { state: 'cancelled', setAside: [], dueAt: null }, event);
}
