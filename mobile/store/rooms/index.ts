import type { StoreArea } from '../types';

export const roomsStore: StoreArea = {};
