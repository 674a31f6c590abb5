import type { CircleMember } from '@zagaye/contract';
import { Button, useToast } from '@/components/ui';
import { useRemindMemberMutation } from '@/store/circles';
import { errorText } from '@/utils/errors';

interface RemindButtonProps {
  /** A member with a late cell. */
  member: CircleMember;
}

export function RemindButton({ member: { circleId, userId, displayName } }: RemindButtonProps) {
  const toast = useToast();
  const [remind, { isLoading, isSuccess }] = useRemindMemberMutation();
  const label = isSuccess ? 'Reminded' : 'Remind';

  async function send() {
    const { error } = await remind({ id: circleId, userId });
    if (error) toast.error(errorText(error));
  }

  return (
    <Button
      small
      variant="secondary"
      label={label}
      aria-label={`${label} ${displayName}`}
      busy={isLoading}
      disabled={isSuccess}
      onPress={send}
    />
  );
}
