import type { StoreArea } from '../types';

export const onboardingStore: StoreArea = {};
