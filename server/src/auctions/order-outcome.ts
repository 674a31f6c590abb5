import type { OrderListener } from '../orders/listener';

export const followWinnersOrder: OrderListener = async () => {};
