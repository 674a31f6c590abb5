import type { Routes } from './route';

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: '200 when the server can serve',
    access: 'public',
  },
  live: {
    method: 'GET',
    path: '/live',
    summary: '200 while the process runs, with or without its database',
    access: 'public',
  },
} as const satisfies Routes;
