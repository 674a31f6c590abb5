import { createHmac } from 'node:crypto';
import type { Context } from './context';

/** A hash that a copy of the database is not enough to guess from. `kind` keeps uses apart. */
export const keyedHash = (ctx: Pick<Context, 'secret'>, kind: string, value: string) =>
  createHmac('sha256', ctx.secret).update(`${kind}:${value}`).digest('base64url');
