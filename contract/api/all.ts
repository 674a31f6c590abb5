import { type AccountEvents, accountRoutes } from './accounts';
import { type AuctionEvents, auctionRoutes } from './auctions';
import { type ChatEvents, chatRoutes } from './chat';
import { type CircleEvents, circleRoutes } from './circles';
import { mediaRoutes } from './media';
import { type NoticeEvents, noticeRoutes } from './notices';
import { type OrderEvents, orderRoutes } from './orders';
import { type PaymentEvents, paymentRoutes } from './payments';
import { profileRoutes } from './profile';
import { revalidationRoutes } from './revalidation';
import { roomRoutes } from './rooms';
import { salesRoutes } from './sales';
import { serviceRoutes } from './service';
import { shopRoutes } from './shops';

/** Every REST call, by name. */
export const routes = {
  ...serviceRoutes,
  ...revalidationRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...noticeRoutes,
  ...mediaRoutes,
  ...chatRoutes,
  ...paymentRoutes,
  ...shopRoutes,
  ...orderRoutes,
  ...salesRoutes,
  ...circleRoutes,
  ...roomRoutes,
  ...auctionRoutes,
};

/** What the server sends over the socket. */
export type ServerEvents = AccountEvents &
  NoticeEvents &
  ChatEvents &
  PaymentEvents &
  OrderEvents &
  CircleEvents &
  AuctionEvents;
