import type { CircleMember } from '@zagaye/contract';
import { Button, useToast } from '@/components/ui';
import { useRemindMemberMutation } from '@/store/circles';
import { errorText } from '@/utils/errors';

interface RemindButtonProps {
  /** A member with a late cell. */
  member: CircleMember;
  /** Appended to the label where the button is not in the member's own row. */
  name?: string;
}

export function RemindButton({
  member: { circleId, userId, displayName },
  name,
}: RemindButtonProps) {
  const toast = useToast();
  const [remind, { isLoading, isSuccess }] = useRemindMemberMutation();
  const label = isSuccess ? 'Reminded' : 'Remind';

  async function sendReminder() {
    const { error } = await remind({ id: circleId, userId });
    if (error) toast.error(errorText(error));
  }

  return (
    <Button
      small
      variant="secondary"
      label={name ? `${label} ${name}` : label}
      aria-label={`${label} ${displayName}`}
      busy={isLoading}
      disabled={isSuccess}
      onPress={sendReminder}
    />
  );
}
