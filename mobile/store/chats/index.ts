import { forgetSeenPhotos } from '@/services/media/photos';
import { dropAllKeptFiles } from '@/services/offline/kept-files';
import { sessionEnded } from '../session';
import type { StoreArea } from '../types';
import { contactsSlice } from './contacts';
import { deliverMessages, reportReads } from './delivery';
import { outboxSlice } from './outbox';
import { keepChatsOnDevice, savedChatsSlice } from './saved';
import { chatsSlice } from './slice';
import { followChats } from './sync';

export const chatsStore: StoreArea = {
  slices: [chatsSlice],
  persistedSlices: [outboxSlice, contactsSlice],
  cacheSlices: [savedChatsSlice],
  listen(listeners) {
    followChats(listeners);
    keepChatsOnDevice(listeners);
    deliverMessages(listeners);
    reportReads(listeners);
    listeners.startListening({
      actionCreator: sessionEnded,
      effect: async () => void (await Promise.all([dropAllKeptFiles(), forgetSeenPhotos()])),
    });
  },
};
