import { isAnyOf } from '@reduxjs/toolkit';
import type { Circle } from '@zagaye/contract';
import type { StoreArea } from '../types';
import { circlesApi } from './api';
import { followUpdate, keepReply } from './follow-updates';

export * from './api';

const { endpoints } = circlesApi;

export const circlesStore: StoreArea = {
  savedQueries: [endpoints.listCircles, endpoints.getCircle, endpoints.getCircleRound],
  listen({ onEvent, startListening }) {
    onEvent('circle:update', (update, { dispatch }) => dispatch(followUpdate(update)));
    startListening({
      matcher: isAnyOf(
        endpoints.createCircle.matchFulfilled,
        endpoints.updateCircle.matchFulfilled,
        endpoints.acceptCircle.matchFulfilled,
        endpoints.cancelCircle.matchFulfilled,
        endpoints.releaseRound.matchFulfilled,
      ),
      effect: ({ payload }, { dispatch }) => dispatch(keepReply(payload as Circle)),
    });
  },
};
