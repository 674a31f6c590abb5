import type { PushService } from '@/services/push/push-service';
import type { Realtime } from '@/services/realtime/realtime';

/** Stands in for a push vendor, by raising a notification for each notice that the socket hears. */
export function createLocalPush(socket: Pick<Realtime, 'onEvent'>): PushService {
  let registered = false;
  return {
    async register() {
      registered = true;
    },
    onNotification: (listener) =>
      socket.onEvent((event) => {
        if (!registered || event.name !== 'notice:new') return;
        const { title, body, link } = event.payload;
        listener({ title, body, link, tapped: false });
      }),
  };
}
