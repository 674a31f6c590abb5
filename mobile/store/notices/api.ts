import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

export const noticesApi = api
  .enhanceEndpoints({ addTagTypes: ['Notices', 'UnreadNotices'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotices: pagedQuery(build, routes.listNotices, { providesTags: ['Notices'] }),
      countUnreadNotices: query(build, routes.countUnreadNotices, {
        providesTags: ['UnreadNotices'],
      }),
      markNoticesRead: mutation(build, routes.markNoticesRead, {
        invalidatesTags: (_, error) => (error ? [] : ['UnreadNotices' as const]),
      }),
    }),
  });

export const {
  useListNoticesInfiniteQuery,
  useCountUnreadNoticesQuery,
  useMarkNoticesReadMutation,
} = noticesApi;
