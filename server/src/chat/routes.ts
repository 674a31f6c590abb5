import type { Area } from '../platform/area';

export const chatArea: Area = { endpoints: [] };
