import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { noAnswer } from '@/services/api/failure';
import type { Services } from '@/services/services';
import { api } from './api';
import { areas } from './areas';
import { eventReceived } from './connection/slice';
import { watchServices } from './connection/watch-services';
import type { Extra } from './extra';
import { mirrorQueries } from './persistence/mirror-queries';
import { createRootReducer, SLICES_KEY } from './persistence/root-reducer';
import { createSplitStorage } from './persistence/split-storage';
import { restoreSession } from './session/thunks';
import type { AppDispatch, Listeners, RootState } from './types';

function createListeners(extra: Extra) {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Extra>({
    extra,
  });
  const listeners: Listeners = {
    startListening,
    onEvent: (name, effect) =>
      startListening({
        predicate: (action): action is ReturnType<typeof eventReceived> =>
          eventReceived.match(action) && action.payload.name === name,
        effect: async ({ payload: event }, store) => void (await effect(event.payload, store)),
      }),
  };
  mirrorQueries(
    listeners,
    areas.flatMap((area) => area.savedQueries ?? []).map(({ name }) => name),
  );
  areas.forEach((area) => area.listen?.(listeners));
  return middleware;
}

export function createStore(services: Services) {
  const storage = createSplitStorage();
  const extra: Extra = {
    ...services,
    async flushStorage() {
      await persistor.flush();
      // redux-persist keeps a failed write to itself.
      await storage.ensureWritten(SLICES_KEY).catch(() => Promise.reject(noAnswer('not_saved')));
    },
  };

  const store = configureStore({
    reducer: createRootReducer(areas, storage),
    // Actions carry PINs, which no browser extension or warning may show.
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(createListeners(extra))
        .concat(api.middleware),
  });
  const dispatch: AppDispatch = store.dispatch;
  const persistor = persistStore(store, null, () => void dispatch(restoreSession()));

  return { store, watchServices: () => dispatch(watchServices()) };
}
