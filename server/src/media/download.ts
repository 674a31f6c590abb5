import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { DAY_MS, type MediaSize } from '@zagaye/contract';
import type { Request, Response } from 'express';
import type { Context } from '../platform/context';
import type { uploads } from './tables';
import { iconKey, thumbnailKey } from './urls';

const CACHE_SECONDS = (365 * DAY_MS) / 1000;

type Upload = typeof uploads.$inferSelect;

/** A voice note has only its full size. */
function selectStoredFile({ id, size, thumbnailSize, iconSize }: Upload, mediaSize: MediaSize) {
  if (mediaSize === 'icon' && iconSize) return { key: iconKey(id), size: iconSize };
  if (mediaSize === 'thumb' && thumbnailSize) return { key: thumbnailKey(id), size: thumbnailSize };
  return { key: id, size };
}

/** Sends an upload, or the one range asked for: an iPhone plays no audio without ranges. */
export async function sendUpload(
  ctx: Context,
  upload: Upload,
  { mediaSize, request, response }: { mediaSize: MediaSize; request: Request; response: Response },
) {
  const { key, size } = selectStoredFile(upload, mediaSize);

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
