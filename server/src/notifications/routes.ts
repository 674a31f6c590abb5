import { noticeRoutes as routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { countUnread, emptyInbox, listNotices, markRead } from './inbox';

export const notificationsArea: Area = {
  endpoints: [
    endpoint(routes.listNotices, (ctx, { userId, input }) => listNotices(ctx, userId, input)),
    endpoint(routes.countUnreadNotices, (ctx, { userId }) => countUnread(ctx, userId)),
    endpoint(routes.markNoticesRead, async (ctx, { userId, input }) => {
      await markRead(ctx, userId, input.upToId);
      return countUnread(ctx, userId);
    }),
  ],
  forgetUser: emptyInbox,
};
