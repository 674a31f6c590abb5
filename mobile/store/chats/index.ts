import type { StoreArea } from '../types';

export const chatsStore: StoreArea = {};
