import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@zagaye/contract';

interface SessionState {
  /** A token was issued. The token itself stays out of the store. */
  open: boolean;
  /** Null until the account's PIN has been given. */
  user: User | null;
  /** Why the server ended the last session. */
  endedReason: string | null;
}

const initialState: SessionState = { open: false, user: null, endedReason: null };

/** Signs this device out: every slice goes back to its initial state, and the token is erased. */
export const sessionEnded = createAction<string | undefined>('session/ended');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<User | null>) => ({
      open: true,
      user: payload,
      endedReason: null,
    }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.open) state.user = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (_, { payload }) => ({
      ...initialState,
      endedReason: payload ?? null,
    })),
  selectors: {
    selectUser: (state) => state.user,
    selectEndedReason: (state) => state.endedReason,
    selectSessionStatus({ open, user }) {
      if (!open) return 'signedOut';
      if (!user) return 'needsPin';
      return user.displayName && user.hasPin ? 'signedIn' : 'signingUp';
    },
  },
});

export const { sessionOpened, userChanged } = sessionSlice.actions;
export const { selectUser, selectEndedReason, selectSessionStatus } = sessionSlice.selectors;
