import { selectSessionStatus } from '../session/slice';
import type { RootState, StoreArea } from '../types';
import {
  appForegrounded,
  selectOnline,
  selectRestored,
  selectSocketConnected,
  socketConnected,
  socketDropped,
} from './slice';

export {
  appForegrounded,
  selectForeground,
  selectOnline,
  selectSocketConnected,
  socketConnected,
} from './slice';

const wantsSocket = (state: RootState) =>
  selectRestored(state) && selectSessionStatus(state) === 'signedIn';

/** Keeps the socket open while signed in, and lets it and the network check prompt each other. */
export const connectionStore: StoreArea = {
  listen({ startListening }) {
    startListening({
      predicate: (_, state, before) => wantsSocket(state) !== wantsSocket(before),
      effect(_, { getState, extra: { realtime, tokens } }) {
        const token = tokens.current();
        if (token && wantsSocket(getState())) realtime.connect(token);
        else realtime.disconnect();
      },
    });

    startListening({
      predicate: (_, state, before) => selectOnline(state) !== selectOnline(before),
      effect(_, { getState, extra }) {
        const state = getState();
        if (selectOnline(state) !== selectSocketConnected(state)) extra.realtime.reconnect();
      },
    });

    startListening({
      predicate: (action, state) =>
        selectOnline(state) ? socketDropped.match(action) : socketConnected.match(action),
      effect: (_, { extra }) => extra.connectivity.recheck(),
    });

    startListening({
      actionCreator: appForegrounded,
      effect(_, { getState, extra }) {
        extra.connectivity.recheck();
        if (!selectSocketConnected(getState())) extra.realtime.reconnect();
      },
    });
  },
};
