import type { SeedPart } from './part';

export const seedOrders: SeedPart = () => {};
