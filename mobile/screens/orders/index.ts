import type { Screens } from '@/navigation/types';
import type { OrdersParams } from './params';

export const ordersScreens: Screens<OrdersParams> = {
  Order: () => null,
  Takings: () => null,
};
