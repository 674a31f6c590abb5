import { AppState } from 'react-native';
import type { AppThunk } from '../types';
import {
  appBackgrounded,
  appForegrounded,
  eventReceived,
  onlineChanged,
  selectForeground,
  selectOnline,
  socketConnected,
  socketDropped,
} from './slice';

/** Dispatches an action for each device and socket event. Returns the unsubscribe function. */
export const watchServices =
  (): AppThunk<() => void> =>
  (dispatch, getState, { realtime, connectivity }) => {
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'background') dispatch(appBackgrounded());
      if (status === 'active' && !selectForeground(getState())) dispatch(appForegrounded());
    });
    const unsubscribers = [
      () => appState.remove(),
      realtime.onEvent((event) => dispatch(eventReceived(event))),
      realtime.onLinkChange((connected) =>
        dispatch(connected ? socketConnected() : socketDropped()),
      ),
      connectivity.onChange((online) => {
        if (online !== selectOnline(getState())) dispatch(onlineChanged(online));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
