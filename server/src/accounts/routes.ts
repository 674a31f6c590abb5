import type { Area } from '../platform/area';

export const accountsArea: Area = { endpoints: [] };
