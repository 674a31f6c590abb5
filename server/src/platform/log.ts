import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';

/**
 * Keeps only what is known to be safe. Errors drag along query parameters, rows and request
 * bodies, any of which can hold a secret.
 */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: (error as { code?: unknown }).code,
    message:
      error instanceof DrizzleQueryError ? error.query : error.message.replace(/[:,] +\.*".*/s, ''),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { err: describeError } }, destination);
