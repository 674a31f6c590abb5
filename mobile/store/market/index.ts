import type { StoreArea } from '../types';

export const marketStore: StoreArea = {};
