import type { Area } from '../platform/area';

export const walletsArea: Area = { endpoints: [] };
