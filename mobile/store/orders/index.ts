import type { StoreArea } from '../types';

export const ordersStore: StoreArea = {};
