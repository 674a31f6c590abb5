import type { Routes } from './route';

export const noticeRoutes = {} as const satisfies Routes;

export type NoticeEvents = Record<never, never>;
