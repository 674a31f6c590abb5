import type { StoreArea } from '../types';

export const circlesStore: StoreArea = {};
