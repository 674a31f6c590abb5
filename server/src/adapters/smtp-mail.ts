import { createTransport } from 'nodemailer';
import type { MailSender } from '../ports/mail';
import { isLoopback } from './loopback';

const TIMEOUT_MS = 8_000;

/** Connects anew for each message, so there is no connection to go stale. */
export function createSmtpSender({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(url),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // As an object, so that a comma in it can't add a receiver.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
