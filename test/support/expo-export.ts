import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** `mobile` has the production entry; `dev` has the entry that passes in stand-ins. */
type Project = 'mobile' | 'dev';

interface ExportOptions {
  project: Project;
  platforms: ('android' | 'ios' | 'web')[];
  outputDirectory: string;
  /** More arguments for `expo export`. Linux on Arm has no Hermes compiler: pass `--no-bytecode`. */
  flags?: string[];
  env?: NodeJS.ProcessEnv;
}

/** Runs the Expo CLI offline, ignoring `.env` files. Rejects if its exit code is not zero. */
export const runExpo = (project: Project, args: string[], env?: NodeJS.ProcessEnv) =>
  promisify(execFile)('npx', ['expo', ...args], {
    cwd: path.join(__dirname, '../..', project),
    env: {
      ...process.env,
      // Test runners set NODE_ENV=test, which changes Babel's output.
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });

export async function exportApp({
  project,
  platforms,
  outputDirectory,
  flags = [],
  env,
}: ExportOptions) {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  const args = ['export', ...platformFlags, '--output-dir', outputDirectory, ...flags];
  await runExpo(project, args, env);
}
