import { z } from 'zod';
import { id, instant, pageOf, PageQuery } from './fields';
import type { Routes } from './route';

export const Notice = z
  .object({
    id,
    title: z.string(),
    body: z.string(),
    link: z.string().describe('The path that it opens in the app, such as "orders/<id>".'),
    read: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof Notice>;

const Unread = z.object({ count: z.int() });

export const noticeRoutes = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List my reminders and warnings',
    input: PageQuery,
    reply: pageOf(Notice),
  },
  countUnreadNotices: {
    method: 'GET',
    path: '/notices/unread',
    summary: 'Count my unread notices',
    reply: Unread,
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark notices as read, and count what is left',
    input: z.object({
      upToId: id.optional().describe('The newest one seen. Left out, it marks them all.'),
    }),
    reply: Unread,
  },
} as const satisfies Routes;

export interface NoticeEvents {
  'notice:new': (notice: Notice) => void;
}
