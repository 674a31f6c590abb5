import type { Routes } from './route';

export const chatRoutes = {} as const satisfies Routes;

export type ChatEvents = Record<never, never>;

export type ClientEvents = Record<never, never>;
