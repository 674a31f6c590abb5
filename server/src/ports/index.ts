import type { Clock } from './clock';
import type { IdentityRegistry } from './identity';
import type { MailSender } from './mail';
import type { MediaStore } from './media-store';
import type { Partner } from './partner';
import type { PushSender } from './push';
import type { SmsSender } from './sms';

/** Everything outside the server but its database. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  partner: Partner;
  identity: IdentityRegistry;
  sms: SmsSender;
  mail: MailSender;
  media: MediaStore;
  push?: PushSender;
}
