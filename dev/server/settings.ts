import { z } from 'zod';
import { createLogger } from '../../server/src/platform/log';
import { devDatabaseUrl } from './database';
import { SetupError } from './setup-error';

const port = z.coerce.number().int().min(1).max(65_535);

const Settings = z.object({
  PORT: port.default(4000),
  DEV_PORT: port.default(4001),
  APP_PORT: port.default(8081),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

export function readDevSettings(usualLogLevel: 'info' | 'warn') {
  const { data, error } = Settings.safeParse(process.env);
  if (error) throw new SetupError(`${error.issues[0]!.path.join()} is not valid.`);
  return {
    databaseUrl: devDatabaseUrl(),
    port: data.PORT,
    consolePort: data.DEV_PORT,
    appPort: data.APP_PORT,
    log: createLogger(data.LOG_LEVEL ?? usualLogLevel),
  };
}
