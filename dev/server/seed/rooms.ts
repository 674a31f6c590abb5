import type { SeedPart } from './part';

export const seedRooms: SeedPart = () => {};
