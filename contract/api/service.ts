import type { Routes } from './route';

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: '200 when the server can serve',
    access: 'public',
  },
} as const satisfies Routes;
