import type { Routes } from './route';

export const salesRoutes = {} as const satisfies Routes;
