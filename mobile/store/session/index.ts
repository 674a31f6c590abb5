import { api } from '../api';
import type { StoreArea } from '../types';
import { sessionApi } from './api';
import { sessionEnded, userChanged } from './slice';

export { useGetMeQuery } from './api';
export {
  selectEndedReason,
  selectSessionStatus,
  selectUser,
  sessionEnded,
  userChanged,
} from './slice';
export { beginSession, signOut } from './thunks';

export const sessionStore: StoreArea = {
  listen({ onEvent, startListening }) {
    onEvent('session:ended', ({ message }, { dispatch }) => dispatch(sessionEnded(message)));

    onEvent('me:update', (user, { dispatch }) => {
      dispatch(userChanged(user));
      dispatch(api.util.invalidateTags(['Wallet']));
    });

    startListening({
      matcher: sessionApi.endpoints.getMe.matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(userChanged(payload)),
    });

    startListening({
      actionCreator: sessionEnded,
      async effect(_, { dispatch, extra }) {
        dispatch(api.util.resetApiState());
        await Promise.all([extra.tokens.clear(), extra.flushStorage()]);
      },
    });
  },
};
