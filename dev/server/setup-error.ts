/** Something that the developer must put right. It is told in one sentence, with no stack. */
export class SetupError extends Error {}

export function exitWith(error: unknown): never {
  const { code, port } = error as { code?: string; port?: number };
  if (code === 'EADDRINUSE') {
    console.error(`Port ${port} is in use: stop what has it, or set PORT, DEV_PORT and APP_PORT.`);
  } else {
    console.error(error instanceof SetupError ? error.message : error);
  }
  process.exit(1);
}
