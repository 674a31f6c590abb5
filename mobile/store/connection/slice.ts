import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LiveEvent } from '@/services/realtime/realtime';

export const eventReceived = createAction<LiveEvent>('connection/eventReceived');

/** Facts about this run of the app, which outlast a sign-out. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { restored: false, online: true, socketConnected: false, foreground: true },
  reducers: {
    storeRestored(state) {
      state.restored = true;
    },
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    socketConnected(state) {
      state.socketConnected = true;
    },
    socketDropped(state) {
      state.socketConnected = false;
    },
    appForegrounded(state) {
      state.foreground = true;
    },
    appBackgrounded(state) {
      state.foreground = false;
    },
  },
  selectors: {
    selectRestored: (state) => state.restored,
    selectOnline: (state) => state.online,
    selectSocketConnected: (state) => state.socketConnected,
    selectForeground: (state) => state.foreground,
  },
});

export const {
  storeRestored,
  onlineChanged,
  socketConnected,
  socketDropped,
  appForegrounded,
  appBackgrounded,
} = connectionSlice.actions;
export const { selectRestored, selectOnline, selectSocketConnected, selectForeground } =
  connectionSlice.selectors;
