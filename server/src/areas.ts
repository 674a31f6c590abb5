import { accountsArea } from './accounts/routes';
import { followWinnersOrder } from './auctions/order-outcome';
import { auctionsArea } from './auctions/routes';
import { chatArea } from './chat/routes';
import { circlesArea } from './circles/routes';
import { mediaArea } from './media/routes';
import { notificationsArea } from './notifications/routes';
import { ordersArea } from './orders/routes';
import type { PayingArea } from './payments/purpose';
import { paymentsArea } from './payments/routes';
import type { Area } from './platform/area';
import { healthArea } from './platform/health';
import { createRevalidationArea } from './platform/revalidation';
import { profileArea } from './profile/routes';
import { roomsArea } from './rooms/routes';
import { salesArea } from './sales/routes';
import { shopsArea } from './shops/routes';
import { transfersArea } from './transfers/routes';
import { walletsArea } from './wallets/routes';

/** The product, assembled. An area that must hear from one above it is handed it here. */
export function assembleAreas(): Area[] {
  // Highest floor first, which is the order in which they let go of a deleted account.
  const features: PayingArea[] = [
    auctionsArea,
    salesArea,
    ordersArea(followWinnersOrder),
    circlesArea,
    roomsArea,
    transfersArea,
  ];
  const areas = [
    ...features,
    paymentsArea(features.flatMap((area) => area.purposes ?? [])),
    shopsArea,
    walletsArea,
    chatArea,
    mediaArea,
    notificationsArea,
    accountsArea,
  ];
  const productAreas = [profileArea(areas), ...areas];
  return [healthArea, createRevalidationArea(productAreas), ...productAreas];
}
