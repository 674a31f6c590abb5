import { AppState, type AppStateStatus } from 'react-native';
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
    function handleAppState(status: AppStateStatus) {
      if (status === 'background') dispatch(appBackgrounded());
      if (status === 'active' && !selectForeground(getState())) dispatch(appForegrounded());
    }
    // The store outlives an Android activity, so it may have missed a change while unmounted.
    handleAppState(AppState.currentState);
    const appState = AppState.addEventListener('change', handleAppState);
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
