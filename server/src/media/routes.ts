import { routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { disownUploads, eraseDisownedUploads } from './erase';
import { acceptUpload } from './upload';

/** Chat serves the downloads, since it knows who has been sent what. */
export const mediaArea: Area = {
  endpoints: [
    endpoint(routes.uploadMedia, async (ctx, { userId, request, response }) => ({
      url: await acceptUpload(ctx, userId, request, response),
    })),
  ],
  sweeps: [eraseDisownedUploads],
  forgetUser: disownUploads,
};
