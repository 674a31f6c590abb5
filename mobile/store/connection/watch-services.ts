import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { api } from '../api';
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

/**
 * Turns what the device and the socket report into actions, and re-fetches what is on screen
 * whenever events may have been missed. Returns the function that stops it.
 */
export const watchServices =
  (): AppThunk<() => void> =>
  (dispatch, getState, { realtime, connectivity }) =>
    setupListeners(dispatch, (_, { onFocus, onOnline }) => {
      function catchUp() {
        // A call that left before the link was up may miss news too, and `onOnline` passes it over.
        const running = dispatch(api.util.getRunningQueriesThunk());
        dispatch(onOnline());
        running.forEach(async (query) => {
          const { isUninitialized } = await query;
          if (!isUninitialized) await query.refetch();
        });
      }

      const appState = AppState.addEventListener('change', (status) => {
        if (status === 'background') dispatch(appBackgrounded());
        if (status !== 'active' || selectForeground(getState())) return;
        dispatch(appForegrounded());
        dispatch(onFocus());
      });
      const stops = [
        () => appState.remove(),
        realtime.onEvent((event) => dispatch(eventReceived(event))),
        realtime.onLinkChange((connected) => {
          dispatch(connected ? socketConnected() : socketDropped());
          if (connected) catchUp();
        }),
        connectivity.onChange((online) => {
          if (online === selectOnline(getState())) return;
          dispatch(onlineChanged(online));
          if (online) dispatch(onOnline());
        }),
      ];
      return () => stops.forEach((stop) => stop());
    });
