import type { StoreArea } from '../types';
import { circlesApi } from './api';
import { followUpdate, keepReply } from './follow-updates';

export * from './api';

const { endpoints } = circlesApi;

const REPLY_WITH_CIRCLE = [
  'createCircle',
  'updateCircle',
  'acceptCircle',
  'cancelCircle',
  'releaseRound',
] as const;

export const circlesStore: StoreArea = {
  savedQueries: [endpoints.listCircles, endpoints.getCircle, endpoints.getCircleRound],
  listen({ onEvent, startListening }) {
    onEvent('circle:update', (update, { dispatch }) => dispatch(followUpdate(update)));
    for (const name of REPLY_WITH_CIRCLE) {
      startListening({
        matcher: endpoints[name].matchFulfilled,
        effect: ({ payload }, { dispatch }) => dispatch(keepReply(payload)),
      });
    }
  },
};
