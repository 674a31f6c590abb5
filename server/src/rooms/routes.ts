import type { Area } from '../platform/area';

export const roomsArea: Area = { endpoints: [] };
