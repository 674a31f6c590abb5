import type { NewOrder } from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { haptics } from '@/services/device';
import { useAppDispatch } from '@/store/hooks';
import { stockChanged } from '@/store/market';
import { usePlaceOrderMutation } from '@/store/orders/api';
import { isOutcomeUnknown, toFailure } from '@/utils/errors';
import { useAppNavigation } from '../useAppNavigation';

const LINE_FIELD = /^lines\.(\d+)\./;

/** Returns the item of the line of `request` that the `field` of `error` names, if it names one. */
function findRefusedItemId(error: unknown, request?: Pick<NewOrder, 'lines'>) {
  const lineIndex = error ? LINE_FIELD.exec(toFailure(error).field ?? '')?.[1] : undefined;
  return lineIndex && request?.lines[Number(lineIndex)]?.itemId;
}

/** Places an order and goes to its chat. The same order sent again after a failure is placed once. */
export function usePlaceOrder(onPlaced: () => void) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [send, { isLoading, error, originalArgs, reset }] = usePlaceOrderMutation();
  const attempt = useRef<{ details: string; clientId: string }>(undefined);

  /** Gives the failure, if there was one. */
  async function place(request: Omit<NewOrder, 'clientId'>) {
    const details = JSON.stringify(request);
    if (attempt.current?.details !== details) attempt.current = { details, clientId: randomUUID() };

    const reply = await send({ ...request, clientId: attempt.current.clientId });
    if (!reply.data) {
      if (!isOutcomeUnknown(reply.error)) dispatch(stockChanged(request.shopId));
      return reply.error;
    }
    attempt.current = undefined;
    haptics.success();
    onPlaced();
    navigation.navigate('Conversation', { conversationId: reply.data.conversationId });
  }

  return {
    place,
    busy: isLoading,
    error,
    refusedItemId: findRefusedItemId(error, originalArgs),
    forgetError: reset,
  };
}
