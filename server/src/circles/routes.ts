import type { Area } from '../platform/area';

export const circlesArea: Area = { endpoints: [] };
