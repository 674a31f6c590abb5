import type { StoreArea } from '../types';

export const profileStore: StoreArea = {};
