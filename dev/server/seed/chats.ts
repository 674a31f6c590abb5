import type { SeedPart } from './part';

export const seedChats: SeedPart = () => {};
