import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QuoteRequest } from '@zagaye/contract';

/** A payment that was sent with no answer yet. It is on the disk, so it never holds the PIN. */
export interface Attempt {
  idempotencyKey: string;
  request: QuoteRequest & { amountKobo: number };
  note?: string;
  toLabel: string;
  /** Set once the key has been looked up: the payment that it made, or null if it made none. */
  paymentId?: string | null;
}

const without = (attempts: Attempt[], key: string) =>
  attempts.filter(({ idempotencyKey }) => idempotencyKey !== key);

export const attemptsSlice = createSlice({
  name: 'paymentAttempts',
  initialState: { open: [] as Attempt[] },
  reducers: {
    attemptSaved(state, { payload: attempt }: PayloadAction<Attempt>) {
      state.open = [...without(state.open, attempt.idempotencyKey), attempt];
    },
    attemptLookedUp(
      state,
      { payload }: PayloadAction<Pick<Attempt, 'idempotencyKey' | 'paymentId'>>,
    ) {
      const attempt = state.open.find(
        ({ idempotencyKey }) => idempotencyKey === payload.idempotencyKey,
      );
      if (attempt) attempt.paymentId = payload.paymentId;
    },
    attemptClosed(state, { payload: key }: PayloadAction<string>) {
      state.open = without(state.open, key);
    },
  },
  selectors: { selectAttempts: (state) => state.open },
});

export const { attemptSaved, attemptLookedUp, attemptClosed } = attemptsSlice.actions;
export const { selectAttempts } = attemptsSlice.selectors;

declare module '@/store/types' {
  interface RootState {
    paymentAttempts: ReturnType<typeof attemptsSlice.reducer>;
  }
}
