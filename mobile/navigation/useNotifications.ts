import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useToast } from '@/components/ui';
import { useServices } from '@/context/services';
import type { PushNotification } from '@/services/push/push-service';
import { pathOf } from './links';
import { useOpenLink } from './useOpenLink';

/** Opens a tapped notification, and shows one that arrives as a toast that leads to the same place. */
export function useNotifications() {
  const { push, realtime } = useServices();
  const container = use(NavigationContainerRefContext);
  const openLink = useOpenLink();
  const toast = useToast();

  const present = useEffectEvent(({ title, body, link, tapped }: PushNotification) => {
    const navigationState = container?.isReady() ? container.getRootState() : undefined;
    // The focused screen already receives this update over the socket.
    if (navigationState && pathOf(navigationState) === `/${link}`) return;
    if (tapped) openLink(link);
    else toast.show(body, { title, icon: 'notifications-outline', onPress: () => openLink(link) });
  });

  useEffect(
    () =>
      realtime.onEvent(({ name, payload }) => {
        if (name === 'notice:new') present({ ...payload, tapped: false });
      }),
    [realtime],
  );

  useEffect(() => {
    // Without push, as when the user refuses it, notices still arrive in the app.
    push?.register().catch(() => undefined);
    return push?.onNotification((notification) => present(notification));
  }, [push]);
}
