import { parseNigerianMobile } from '@zagaye/contract';
import { Router } from 'express';
import { z } from 'zod';

const KEPT_MESSAGES = 5_000;

const InboxMessage = z.object({ to: z.string(), subject: z.string().optional(), text: z.string() });
export type InboxMessage = z.infer<typeof InboxMessage>;

const Filter = z
  .object({ phone: z.string(), email: z.string(), address: z.string(), to: z.string() })
  .partial();

// An unescaped + in a query string arrives as a space.
const normalise = (address: string) =>
  (!address.includes('@') && parseNigerianMobile(address)) ||
  address.trim().replaceAll(' ', '+').toLowerCase();

/** An inbox in memory. Servers post to it, and anyone on this machine can read it. */
export function inboxRoutes() {
  const messages: InboxMessage[] = [];
  return Router()
    .post('/', ({ body }, response) => {
      messages.unshift(InboxMessage.parse(body));
      messages.splice(KEPT_MESSAGES);
      response.json({});
    })
    .get('/', ({ query }, response) => {
      const wanted = normalise(Object.values(Filter.parse(query))[0] ?? '');
      response.json({ items: messages.filter(({ to }) => !wanted || to.toLowerCase() === wanted) });
    });
}
