import { accessSync, constants, mkdirSync } from 'node:fs';
import { z } from 'zod';
import { isLoopback } from './adapters/loopback';

const SECRET_CHARACTERS = 32;
const DIFFERENT_CHARACTERS = 8;

const required = z.string('is not set');

const secret = required.refine(
  (value) => value.length >= SECRET_CHARACTERS && new Set(value).size >= DIFFERENT_CHARACTERS,
  `is too weak: it needs ${SECRET_CHARACTERS} or more random characters`,
);

const address = (protocol: RegExp, example: string) =>
  required.pipe(
    z.url({ protocol, hostname: /./, error: `must look like ${example}`, abort: true }),
  );

const httpsAddress = address(/^https?$/, 'https://host/path').refine(
  (url) => url.startsWith('https:') || isLoopback(url),
  'must use https, unless it is on this machine',
);

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function makeWritableFolder(folder: string) {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

/** Each is described in docs/configuration.md. */
export const Settings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must look like postgresql://host/database'),
  SERVER_SECRET: secret,
  MEDIA_DIR: required.refine(makeWritableFolder, 'must be a folder that the server can write to'),

  PARTNER_URL: httpsAddress,
  PARTNER_API_KEY: secret,
  PARTNER_WEBHOOK_SECRET: secret,
  PARTNER_PLATFORM_ACCOUNT: required,

  SMPP_URL: address(/^s?smpp$/, 'ssmpp://host:3550'),
  SMPP_SYSTEM_ID: required,
  SMPP_PASSWORD: required,
  SMS_SENDER_ID: z
    .string()
    .regex(/^[A-Za-z0-9 ]{1,11}$/, 'must be 1 to 11 letters or digits')
    .default('Zagaye'),

  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: required.includes('@', 'must be an e-mail address'),

  PORT: wholeNumber(0, 65_535).default(4000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  DATABASE_CONNECTIONS: wholeNumber(2, 500).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

/** Reads the environment, or names every setting at fault (never its value) and ends the process. */
export function readSettings() {
  const given = Object.entries(process.env).filter(([, value]) => value?.trim());
  const { data, error } = Settings.safeParse(Object.fromEntries(given));
  if (data) return data;
  for (const { path, message } of error.issues) console.error(`${path.join()} ${message}.`);
  process.exit(1);
}
