import type { Routes } from './route';

export const roomRoutes = {} as const satisfies Routes;
