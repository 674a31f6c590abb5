import { mediaUrl } from '@zagaye/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { uploads } from './tables';
import { uploadIdOf } from './urls';

/** Lets anyone signed in fetch these photos. Unless all are this user's own, none is published. */
export async function publishPhotos(ctx: Context, ownerId: string, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const ids = urls.filter((url) => mediaUrl.safeParse(url).success).map(uploadIdOf);

  await transaction(ctx, async (tx) => {
    const { rowCount } = await tx.db
      .update(uploads)
      .set({ published: true })
      .where(
        and(inArray(uploads.id, ids), eq(uploads.ownerId, ownerId), eq(uploads.kind, 'photo')),
      );
    if (rowCount !== new Set(urls).size) {
      throw new Refusal('invalid_input', "We couldn't find one of those photos. Add it again.");
    }
  });
}
