import type { Area } from '../platform/area';

export const shopsArea: Area = { endpoints: [] };
