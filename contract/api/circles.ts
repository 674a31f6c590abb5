import type { Routes } from './route';

export const circleRoutes = {} as const satisfies Routes;

export type CircleEvents = Record<never, never>;
