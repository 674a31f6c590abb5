import type { ApiError, ErrorCode } from '@zagaye/contract';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** A "no" with a message fit to show. Thrown inside a transaction, it rolls everything back. */
export class Refusal extends Error {
  readonly body: ApiError;

  constructor(code: ErrorCode, message: string, details: Omit<ApiError, 'code' | 'message'> = {}) {
    super(message);
    this.body = { code, message, ...details };
  }
}

/** Also the answer for something that exists but that the caller may not see. */
export const notFound = (thing: string) =>
  new Refusal('not_found', `We couldn't find that ${thing}.`);

/** What to tell the caller. Anything but a refusal is our fault: it is logged, not shown. */
export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof Refusal) return error.body;
  log.error({ err: error }, 'request failed');
  return { code: 'server_error', message: 'Something went wrong on our side. Try again.' };
}

/** Awaits a call to an outside service, and turns its failure into a plain "try later". */
export async function orUnavailable<T>(log: Logger, call: Promise<T>, message: string): Promise<T> {
  try {
    return await call;
  } catch (error) {
    log.warn({ err: error }, 'an outside service failed');
    throw new Refusal('service_unavailable', message);
  }
}

/** Words for a schema that has none of its own: `startDate` becomes "start date". */
function describeIssue({ path = [] }: z.core.$ZodRawIssue): string {
  const field = path.findLast((part) => typeof part === 'string') ?? 'request';
  const words = field
    .replace(/(Kobo|Ids?)$/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return `The ${words} is missing or not valid.`;
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { error: describeIssue });
  if (result.success) return result.data;

  const issue = result.error.issues[0]!;
  const code = (issue.code === 'custom' && (issue.params?.code as ErrorCode)) || 'invalid_input';
  throw new Refusal(code, issue.message, { field: issue.path.join('.') || undefined });
}
