import type { Area } from '../platform/area';

export const auctionsArea: Area = { endpoints: [] };
