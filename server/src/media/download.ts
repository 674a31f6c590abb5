import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { DAY_MS } from '@zagaye/contract';
import type { Request, Response } from 'express';
import type { Context } from '../platform/context';
import type { uploads } from './tables';
import { thumbnailKey } from './urls';

const CACHE_SECONDS = (365 * DAY_MS) / 1000;

/** Sends an upload, or the one range asked for: an iPhone plays no audio without ranges. */
export async function sendUpload(
  ctx: Context,
  upload: typeof uploads.$inferSelect,
  { thumbnail, request, response }: { thumbnail: boolean; request: Request; response: Response },
) {
  const [key, size] =
    thumbnail && upload.thumbnailSize
      ? [thumbnailKey(upload.id), upload.thumbnailSize]
      : [upload.id, upload.size];

  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${size}`).end();
    return;
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;

  // A store that fails must do so before the headers promise a file to cache.
  const bytes = ctx.media.read(key, range);
  await once(bytes, 'readable');

  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  // Varying by token keeps one account's cached copy from the next account in that browser.
  response.vary('Authorization').set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': `private, max-age=${CACHE_SECONDS}, immutable`,
    'Content-Length': range ? range.end - range.start + 1 : size,
    'Content-Type': upload.contentType,
  });
  await pipeline(bytes, response).catch((error: NodeJS.ErrnoException) => {
    // Phones drop downloads all the time: a scroll past the photo is enough.
    if (!request.socket.destroyed) throw error;
  });
}
