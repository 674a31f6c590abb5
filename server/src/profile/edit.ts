import type { CheckedInput, profileRoutes } from '@zagaye/contract';
import { lockUser, presentUser, updateUser } from '../accounts/me';
import { publishPhotos } from '../media/publish';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';

export const editProfile = (
  ctx: Context,
  userId: string,
  changes: CheckedInput<typeof profileRoutes.updateMe>,
) =>
  transaction(ctx, async (tx) => {
    const user = await lockUser(tx, userId);
    if (changes.codeChannel === 'email' && !user.email) {
      throw new Refusal('wrong_state', 'Add an e-mail address first.');
    }
    if (changes.photoUrl) await publishPhotos(tx, userId, [changes.photoUrl]);
    const hasChanges = Object.keys(changes).length > 0;
    return presentUser(tx, hasChanges ? await updateUser(tx, userId, changes) : user);
  });
