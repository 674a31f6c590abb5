import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { LIMITS } from '@zagaye/contract';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { readPhoto } from './photo';
import { uploads } from './tables';
import { iconKey, thumbnailKey, urlOfUpload } from './urls';
import { readVoiceNote } from './voice-note';

const UPLOADS: Allowance = {
  name: 'uploads',
  points: 1_000,
  per: 'day',
  message: 'You can send 1,000 photos and voice notes a day. Try again tomorrow.',
};

// A file is buffered in memory until it is stored, so this bounds what one user can hold there.
const MAX_PARALLEL_UPLOADS = 10;

const readForm = promisify(
  multer({
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 5, fieldSize: 1_024 },
  }).single('file'),
);

const noFile = () =>
  new Refusal('invalid_input', 'Attach one photo or voice note.', { field: 'file' });

async function receiveFile(request: Request, response: Response): Promise<Buffer> {
  await readForm(request, response).catch((error) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal(
          'too_large',
          `A photo or voice note can be ${LIMITS.uploadBytes / 2 ** 20} MB at most.`,
        )
      : noFile();
  });
  if (!request.file?.size) throw noFile();
  return request.file.buffer;
}

interface CheckedFile {
  kind: 'photo' | 'voice';
  contentType: string;
  bytes: Buffer;
  thumbnail?: Buffer;
  icon?: Buffer;
  durationSec?: number | null;
}

/** The bytes decide what a file is. Its name and its declared type are never read. */
async function storeUpload(ctx: Context, ownerId: string, sent: Buffer): Promise<string> {
  await spendAllowance(ctx, UPLOADS, ownerId);
  const file: CheckedFile | undefined = (await readPhoto(sent)) ?? (await readVoiceNote(sent));
  if (!file) {
    throw new Refusal(
      'invalid_input',
      'Send a JPEG, PNG or WebP photo, or an M4A or WebM voice note.',
      { field: 'file' },
    );
  }

  const id = randomUUID();
  const { bytes, thumbnail, icon, ...metadata } = file;
  await ctx.media.put(id, bytes);
  if (thumbnail) await ctx.media.put(thumbnailKey(id), thumbnail);
  if (icon) await ctx.media.put(iconKey(id), icon);
  await ctx.db.insert(uploads).values({
    ...metadata,
    id,
    ownerId,
    size: bytes.length,
    thumbnailSize: thumbnail?.length,
    iconSize: icon?.length,
    createdAt: ctx.clock.now(),
  });
  return urlOfUpload(id);
}

const uploadCounts = new Map<string, number>();

function adjustUploadCount(userId: string, delta: 1 | -1) {
  const count = (uploadCounts.get(userId) ?? 0) + delta;
  if (count === 0) uploadCounts.delete(userId);
  else uploadCounts.set(userId, count);
  return count;
}

/** Reads and stores the file in `request`, and returns its URL. */
export async function acceptUpload(
  ctx: Context,
  userId: string,
  request: Request,
  response: Response,
) {
  try {
    if (adjustUploadCount(userId, 1) > MAX_PARALLEL_UPLOADS) {
      throw new Refusal(
        'rate_limited',
        `You can send ${MAX_PARALLEL_UPLOADS} files at a time. Try again in a moment.`,
      );
    }
    return await storeUpload(ctx, userId, await receiveFile(request, response));
  } finally {
    adjustUploadCount(userId, -1);
  }
}
