import type { Person } from '@zagaye/contract';
import { useConfirm } from '@/components/shared';
import { useToast } from '@/components/ui';
import { useBlockUserMutation, useUnblockUserMutation } from '@/store/chats/api';
import { errorText } from '@/utils/errors';

export function useBlocking() {
  const confirm = useConfirm();
  const toast = useToast();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser] = useUnblockUserMutation();

  async function block({ id: userId, displayName }: Person) {
    const agreed = await confirm({
      title: `Block ${displayName}?`,
      message: 'You won’t be able to message each other. They won’t be told.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!agreed) return;
    const { error } = await blockUser({ userId });
    if (error) toast.error(errorText(error));
  }

  async function unblock({ id: userId, displayName }: Person) {
    const { error } = await unblockUser({ userId });
    if (error) toast.error(errorText(error));
    else toast.success(`${displayName} is unblocked`);
  }

  return { block, unblock };
}
