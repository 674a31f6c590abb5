import { z } from 'zod';
import { byId } from './fields';
import type { Routes } from './route';

const NOT_UPLOADED = 'Upload the file first';

/** Where an upload is served, as `POST /media` returned it. */
export const mediaUrl = z
  .string(NOT_UPLOADED)
  .regex(/^\/media\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, NOT_UPLOADED);

const MediaSize = z.enum(['icon', 'thumb', 'full']);
export type MediaSize = z.infer<typeof MediaSize>;

export const mediaRoutes = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or a voice note',
    upload: true,
    reply: z.object({ url: mediaUrl }),
  },
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: 'Download an upload, or a range of it',
    params: byId,
    input: z.object({ size: MediaSize.default('full') }),
    produces: 'application/octet-stream',
  },
} as const satisfies Routes;
