import type { Area } from '../platform/area';

export const transfersArea: Area = { endpoints: [] };
