import { eq, isNull } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { type Sweep, wake } from '../platform/sweeps';
import { uploads } from './tables';
import { iconKey, thumbnailKey } from './urls';

/** The row goes last, so a crash midway leaves the file to the next run. */
export const eraseDisownedUploads: Sweep = {
  name: 'erase_uploads',
  async run(ctx) {
    const disowned = await ctx.db
      .select({ id: uploads.id })
      .from(uploads)
      .where(isNull(uploads.ownerId))
      .limit(100);
    for (const { id } of disowned) {
      await Promise.all([id, thumbnailKey(id), iconKey(id)].map((key) => ctx.media.remove(key)));
      await ctx.db.delete(uploads).where(eq(uploads.id, id));
    }
    return disowned.length;
  },
};

export async function disownUploads(tx: Tx, userId: string) {
  await tx.db.update(uploads).set({ ownerId: null }).where(eq(uploads.ownerId, userId));
  wake(tx, eraseDisownedUploads.name);
}
