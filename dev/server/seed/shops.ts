import type { SeedPart } from './part';

export const seedShops: SeedPart = () => {};
