import { routes, type User } from '@zagaye/contract';
import { storeRestored } from '../connection/slice';
import type { AppThunk } from '../types';
import { selectSessionStatus, sessionEnded, sessionOpened } from './slice';

/** Starts a session from the reply to a right code, on a store wiped of any earlier account. */
export const beginSession =
  ({ token, user }: { token: string; user?: User }): AppThunk<Promise<void>> =>
  async (dispatch, _, { tokens }) => {
    await tokens.save(token);
    dispatch(sessionOpened(user ?? null));
  };

/** Works offline too: the device forgets the account whether or not the server hears of it. */
export const signOut =
  (): AppThunk =>
  (dispatch, _, { api }) => {
    api.call(routes.signOut, {}).catch(() => undefined);
    dispatch(sessionEnded());
  };

/** The token and the store are kept apart, and either can outlive the other. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tokens }) => {
    const hasToken = (await tokens.load()) !== null;
    const hasSession = selectSessionStatus(getState()) !== 'signedOut';
    if (hasToken !== hasSession) dispatch(sessionEnded());
    dispatch(storeRestored());
  };
