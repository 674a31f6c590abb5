import type { Area } from '../platform/area';

export const salesArea: Area = { endpoints: [] };
