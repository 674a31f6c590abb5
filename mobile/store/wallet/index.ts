import type { StoreArea } from '../types';

export const walletStore: StoreArea = {};
