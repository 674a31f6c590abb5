import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { routes, type User } from '@zagaye/contract';
import { createServerClock } from '@/services/api/server-clock';
import type { PushNotification } from '@/services/push/push-service';
import type { EventName, EventPayload } from '@/services/realtime/realtime';
import type { Services } from '@/services/services';
import { createTokenStore } from '@/services/token/token-store';
import { createFakeSocket } from './fake-socket';
import { createMemoryApi } from './memory-api';
import { aUser } from './samples';
import { createSignal } from './signal';
import { storedSession } from './stored-session';

const apis: ReturnType<typeof createMemoryApi>[] = [];

// The app would show a breach of the contract as one more failed call, which a test could miss.
afterEach(() => expect(apis.splice(0).flatMap((api) => api.breaches)).toEqual([]));

/** Moves the fake clock on, and lets everything that was waiting finish. */
export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

async function happen(event: () => void) {
  await act(async () => event());
  await pass();
}

/** A device with the app installed, and this user signed in; or nobody, for null. */
export function createPhone(user: User | null = aUser()) {
  const api = createMemoryApi();
  const socket = createFakeSocket();
  const network = createSignal<boolean>();
  const notifications = createSignal<PushNotification>();
  let online = true;
  let used = false;
  apis.push(api);
  if (user) api.reply(routes.getMe, user);
  api.reply(routes.revalidate, ({ replies }) => ({ staleIndexes: [...replies.keys()] }));

  return {
    user: user!,
    api,
    socket,

    /** What an entry point hands the app. Only the storage carries over from an earlier launch. */
    async launch(): Promise<Services> {
      if (user && !used) {
        await createTokenStore().save('session-token');
        await AsyncStorage.multiSet(Object.entries(storedSession(user)));
      }
      used = true;
      socket.disconnect();
      return {
        api,
        realtime: socket,
        tokens: createTokenStore(),
        clock: createServerClock(),
        push: { register: async () => {}, onNotification: notifications.listen },
        connectivity: {
          recheck() {},
          onChange(listener) {
            listener(online);
            return network.listen(listener);
          },
        },
      };
    },

    receive: <Name extends EventName>(name: Name, payload: EventPayload<Name>) =>
      happen(() => socket.deliver(name, payload)),
    notify: (notification: PushNotification) => happen(() => notifications.send(notification)),
    setOnline: (value: boolean) =>
      happen(() => {
        online = value;
        api.setReachable(value);
        socket.setReachable(value);
        network.send(value);
      }),

    /** Every value in AsyncStorage, once pending writes have landed. */
    async storedValues() {
      await pass(2_000);
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      return entries.map(([, value]) => value ?? '');
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
