import type { StoreArea } from '../types';
import { noticesApi } from './api';

export {
  useCountUnreadNoticesQuery,
  useListNoticesInfiniteQuery,
  useMarkNoticesReadMutation,
} from './api';

export const noticesStore: StoreArea = {
  savedQueries: [noticesApi.endpoints.listNotices, noticesApi.endpoints.countUnreadNotices],
  listen({ onEvent }) {
    onEvent('notice:new', (_, { dispatch }) =>
      dispatch(noticesApi.util.invalidateTags(['Notices', 'UnreadNotices'])),
    );
  },
};
