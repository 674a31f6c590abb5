import type { Screens } from '@/navigation/types';
import { OrderScreen } from './OrderScreen';
import type { OrdersParams } from './params';
import { TakingsScreen } from './TakingsScreen';

export const ordersScreens: Screens<OrdersParams> = {
  Order: OrderScreen,
  Takings: TakingsScreen,
};
