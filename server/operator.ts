import { readSettings } from './src/config';
import { runCommand } from './src/operator/commands';
import { createLogger } from './src/platform/log';
import { createProductionServer } from './src/production';

const log = createLogger('warn', process.stderr);

async function main() {
  const server = await createProductionServer(readSettings(), { log, buildDirectory: __dirname });
  const { ok, output } = await runCommand(server, process.argv.slice(2)).finally(server.close);
  console.log(output);
  process.exitCode = ok ? 0 : 1;
}

main().catch((err) => {
  log.fatal({ err }, 'the command failed');
  process.exit(1);
});
