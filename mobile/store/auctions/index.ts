import type { StoreArea } from '../types';

export const auctionsStore: StoreArea = {};
