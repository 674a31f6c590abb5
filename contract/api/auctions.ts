import type { Routes } from './route';

export const auctionRoutes = {} as const satisfies Routes;

export type AuctionEvents = Record<never, never>;
