import { routes, type Payment } from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { toFailure } from '@/utils/errors';
import type { AppThunk } from '../types';
import { walletApi } from './api';
import {
  attemptClosed,
  attemptLookedUp,
  attemptSaved,
  selectAttempts,
  type Attempt,
} from './attempts';
import { cachePayment } from './cache';

const RESEND_AFTER_MS = 3_000;
// "Unavailable" is not among them: the server says that only before it has taken anything.
const UNANSWERED = ['offline', 'timeout', 'server_error'];

type Details = Pick<Attempt, 'request' | 'note' | 'toLabel'>;

const keysBeingSent = new Set<string>();

const fingerprint = ({ request: { purpose, recipient, amountKobo }, note }: Details) =>
  JSON.stringify([purpose, recipient, amountKobo, note || null]);

/** Asks the server what became of each attempt that no screen is waiting on. */
export const lookUpAttempts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    for (const { idempotencyKey } of selectAttempts(getState())) {
      if (keysBeingSent.has(idempotencyKey)) continue;
      // Without an answer it stays as it is, for the next connection.
      const found = await api.call(routes.listPayments, { idempotencyKey }).catch(() => null);
      if (!found || keysBeingSent.has(idempotencyKey)) continue;
      const [payment] = found.items;
      if (payment) dispatch(cachePayment(payment));
      dispatch(attemptLookedUp({ idempotencyKey, paymentId: payment?.id ?? null }));
    }
  };

interface Watcher {
  isOpen(): boolean;
  onSilence(): void;
}

/**
 * Saves a payment's key, then sends it under that key until the server answers or the screen
 * closes. It rejects with the server's refusal.
 */
export const sendPayment =
  (details: Details, pin: string, screen: Watcher): AppThunk<Promise<Payment | undefined>> =>
  async (dispatch, getState, { flushStorage }) => {
    const earlier = selectAttempts(getState()).find(
      (attempt) => fingerprint(attempt) === fingerprint(details),
    );
    const idempotencyKey = earlier?.idempotencyKey ?? randomUUID();
    const request = { ...details.request, note: details.note, pin, idempotencyKey };
    let mayBeOnItsWay = earlier !== undefined;

    async function sendOnce() {
      try {
        return await dispatch(walletApi.endpoints.pay.initiate(request, { track: false })).unwrap();
      } catch (error) {
        if (!UNANSWERED.includes(toFailure(error).code)) throw error;
        mayBeOnItsWay = true;
        screen.onSilence();
        await new Promise((resume) => setTimeout(resume, RESEND_AFTER_MS));
        return undefined;
      }
    }

    keysBeingSent.add(idempotencyKey);
    try {
      dispatch(attemptSaved({ ...details, idempotencyKey }));
      await flushStorage();

      let payment = await sendOnce();
      while (!payment && screen.isOpen()) payment = await sendOnce();

      if (payment) dispatch(cachePayment(payment));
      if (screen.isOpen()) dispatch(attemptClosed(idempotencyKey));
      return payment;
    } catch (refusal) {
      // An unanswered try could still arrive, so the next PIN must go under the same key.
      if (!mayBeOnItsWay && screen.isOpen()) dispatch(attemptClosed(idempotencyKey));
      throw refusal;
    } finally {
      keysBeingSent.delete(idempotencyKey);
      if (!screen.isOpen()) void dispatch(lookUpAttempts());
    }
  };
