import type { SeedPart } from './part';

export const seedCircles: SeedPart = () => {};
