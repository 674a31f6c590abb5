import type { PayingArea } from '../payments/purpose';
import type { OrderListener } from './listener';

export const ordersArea: (listener: OrderListener) => PayingArea = () => ({ endpoints: [] });
