import path from 'node:path';
import { readSettings } from './src/config';
import { createLogger } from './src/platform/log';
import { createProductionServer } from './src/production';
import { closeOnSignal } from './src/shutdown';

const settings = readSettings();
const log = createLogger(settings.LOG_LEVEL);

async function main() {
  const migrationsFolder = path.join(__dirname, 'migrations');
  const server = await createProductionServer(settings, { log, migrationsFolder });
  const port = await server.listen(settings.PORT, settings.HOST);
  closeOnSignal(log, server.close);
  log.info({ port }, 'listening');
}

main().catch((err) => {
  log.fatal({ err }, 'could not start');
  process.exit(1);
});
