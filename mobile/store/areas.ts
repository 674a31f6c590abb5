import { auctionsStore } from './auctions';
import { chatsStore } from './chats';
import { circlesStore } from './circles';
import { connectionStore } from './connection';
import { marketStore } from './market';
import { noticesStore } from './notices';
import { onboardingStore } from './onboarding';
import { ordersStore } from './orders';
import { profileStore } from './profile';
import { revalidationStore } from './revalidation';
import { roomsStore } from './rooms';
import { sessionStore } from './session';
import type { StoreArea } from './types';
import { walletStore } from './wallet';

export const areas: StoreArea[] = [
  sessionStore,
  connectionStore,
  revalidationStore,
  noticesStore,
  onboardingStore,
  profileStore,
  chatsStore,
  walletStore,
  ordersStore,
  marketStore,
  roomsStore,
  auctionsStore,
  circlesStore,
];
