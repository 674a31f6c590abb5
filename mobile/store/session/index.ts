import { api } from '../api';
import { selectRestored } from '../connection/slice';
import type { StoreArea } from '../types';
import { sessionApi } from './api';
import { selectSessionStatus, sessionEnded, userChanged } from './slice';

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
        await extra.tokens.clear();
      },
    });

    // Cheap phones kill an app as soon as its user leaves it, as to read an SMS.
    startListening({
      predicate: (_, state, before) =>
        selectRestored(state) && selectSessionStatus(state) !== selectSessionStatus(before),
      effect: (_, { extra }) => extra.flushStorage(),
    });
  },
};
