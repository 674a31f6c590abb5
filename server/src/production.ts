import path from 'node:path';
import type { Logger } from 'pino';
import { createDiskMediaStore } from './adapters/disk-media-store';
import { createHttpIdentityRegistry } from './adapters/http-identity';
import { createHttpPartner } from './adapters/http-partner';
import { createSmppSender } from './adapters/smpp-sms';
import { createSmtpSender } from './adapters/smtp-mail';
import type { readSettings } from './config';
import { createServer } from './create-server';

/** The server with its real adapters. */
export async function createProductionServer(
  settings: ReturnType<typeof readSettings>,
  { log, buildDirectory }: { log: Logger; buildDirectory: string },
) {
  const partner = { url: settings.PARTNER_URL, apiKey: settings.PARTNER_API_KEY };
  const sms = createSmppSender({
    url: settings.SMPP_URL,
    systemId: settings.SMPP_SYSTEM_ID,
    password: settings.SMPP_PASSWORD,
    senderId: settings.SMS_SENDER_ID,
  });

  const server = await createServer({
    log,
    migrationsFolder: path.join(buildDirectory, 'migrations'),
    hashWorker: { filename: path.join(buildDirectory, 'hash-worker.js') },
    databaseUrl: settings.DATABASE_URL,
    connections: settings.DATABASE_CONNECTIONS,
    secret: settings.SERVER_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    clock: { now: () => new Date() },
    partner: createHttpPartner({
      ...partner,
      webhookSecret: settings.PARTNER_WEBHOOK_SECRET,
      platformAccountRef: settings.PARTNER_PLATFORM_ACCOUNT,
    }),
    identity: createHttpIdentityRegistry(partner),
    sms,
    mail: createSmtpSender({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    media: createDiskMediaStore(settings.MEDIA_DIR),
  });
  return { ...server, close: () => server.close().finally(sms.close) };
}
