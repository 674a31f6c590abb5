import type { Area } from '../platform/area';

export const paymentsArea: (purposes: unknown[]) => Area = () => ({ endpoints: [] });
