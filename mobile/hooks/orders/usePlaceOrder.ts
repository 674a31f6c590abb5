import type { NewOrder } from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { haptics } from '@/services/device';
import { useAppDispatch } from '@/store/hooks';
import { stockChanged } from '@/store/market';
import { usePlaceOrderMutation } from '@/store/orders/api';
import { isOutcomeUnknown } from '@/utils/errors';
import { useAppNavigation } from '../useAppNavigation';

/** Places an order and goes to its chat. The same order sent again after a failure is placed once. */
export function usePlaceOrder(onPlaced: () => void) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [send, { isLoading, error, reset }] = usePlaceOrderMutation();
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

  return { place, busy: isLoading, error, forgetError: reset };
}
