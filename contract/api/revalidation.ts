import { z } from 'zod';
import type { Route, Routes } from './route';

export const REVALIDATION = { maxReplies: 30, digestLength: 16 } as const;

/** Whether `route` only reads and replies with JSON, so that the server can repeat it. */
export const canRevalidate = (route: Route) => route.method === 'GET' && route.reply !== undefined;

/** The input of a reply's digest: JSON with sorted keys, no `asOf`, and `nextCursor` as a boolean. */
export const toCanonicalJson = (reply: unknown) =>
  JSON.stringify(reply, (key, value: unknown) => {
    if (key === 'asOf') return undefined;
    if (key === 'nextCursor') return Boolean(value);
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
  });

const ReplyDigest = z.object({
  path: z.string().max(100).describe('The path template of a GET route, such as `/circles/:id`.'),
  input: z.record(z.string(), z.unknown()).optional().describe('Its path and query parameters.'),
  digest: z
    .string()
    .length(REVALIDATION.digestLength)
    .describe(
      'The first hex digits of the SHA-256 of the cached reply, as JSON with sorted keys, no `asOf`, and `nextCursor` as a boolean. A 404 counts as `null`.',
    ),
});
export type ReplyDigest = z.infer<typeof ReplyDigest>;

export const revalidationRoutes = {
  revalidate: {
    method: 'POST',
    path: '/revalidate',
    summary: 'Find which of my cached replies are out of date',
    input: z.object({ replies: z.array(ReplyDigest).max(REVALIDATION.maxReplies) }),
    reply: z.object({ staleIndexes: z.array(z.int()) }),
  },
} as const satisfies Routes;
