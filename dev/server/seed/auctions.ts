import type { SeedPart } from './part';

export const seedAuctions: SeedPart = () => {};
