import { userChanged } from '../session';
import type { StoreArea } from '../types';
import { profileApi } from './api';

const { unlock, updateMe, resetPin, changePhone, saveEmail, removeEmail } = profileApi.endpoints;

export const profileStore: StoreArea = {
  listen({ onEvent, startListening }) {
    for (const endpoint of [unlock, updateMe, resetPin, changePhone, saveEmail, removeEmail]) {
      startListening({
        matcher: endpoint.matchFulfilled,
        effect: ({ payload }, { dispatch }) => void dispatch(userChanged(payload)),
      });
    }

    onEvent('notice:new', ({ link }, { dispatch }) => {
      if (link === 'verification') dispatch(profileApi.util.invalidateTags(['Verification']));
    });
  },
};
