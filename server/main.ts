import { readSettings } from './src/config';
import { createLogger } from './src/platform/log';
import { createProductionServer } from './src/production';
import { closeOnSignal } from './src/shutdown';

const settings = readSettings();
const log = createLogger(settings.LOG_LEVEL);

async function main() {
  const server = await createProductionServer(settings, { log, buildDirectory: __dirname });
  const port = await server.listen(settings.PORT, settings.HOST);
  closeOnSignal(log, server.close);
  log.info({ port }, 'listening');
}

main().catch((err) => {
  log.fatal({ err }, 'could not start');
  process.exit(1);
});
