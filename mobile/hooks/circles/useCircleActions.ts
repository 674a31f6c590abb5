import type { Circle } from '@zagaye/contract';
import { useConfirm } from '@/components/shared';
import { useToast } from '@/components/ui';
import { shareText, shareTextFile } from '@/services/device';
import {
  useCancelCircleMutation,
  useDeclineCircleMutation,
  useExportCircleMutation,
} from '@/store/circles';
import { standingText } from '@/utils/circles/standing-text';
import type { CircleView } from '@/utils/circles/view';
import { rateWords } from '@/utils/circles/words';
import { errorText } from '@/utils/errors';
import { shareLink } from '@/utils/links';

/** Asks first, then declines or leaves. It resolves to whether she is out. */
export function useLeaveCircle({ id, name }: Pick<Circle, 'id' | 'name'>, accepted: boolean) {
  const confirm = useConfirm();
  const toast = useToast();
  const [decline, { isLoading: leaving }] = useDeclineCircleMutation();

  async function leave() {
    const verb = accepted ? 'Leave' : 'Decline';
    const sure = await confirm({
      title: `${verb} ${name}?`,
      message: 'You lose your turn. Only the organiser can invite you again.',
      confirmLabel: verb,
      destructive: true,
    });
    if (!sure) return false;
    const { error } = await decline({ id });
    if (error) toast.error(errorText(error));
    return !error;
  }
  return { leave, leaving };
}

export function useCancelCircle({ id, name, state }: Circle) {
  const confirm = useConfirm();
  const toast = useToast();
  const [cancel] = useCancelCircleMutation();

  return async () => {
    const sure = await confirm({
      title: `Cancel ${name}?`,
      message: `${state === 'running' ? 'Every contribution goes back to its payer.' : 'Everyone you invited is told.'} This can't be undone.`,
      confirmLabel: 'Cancel circle',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!sure) return;
    const { error } = await cancel({ id });
    if (error) toast.error(errorText(error));
  };
}

export function useShareCircle(view: CircleView) {
  const { id, name } = view.circle;
  const toast = useToast();
  const [exportCircle] = useExportCircleMutation();

  const report = (sharing: Promise<unknown>) =>
    sharing.then(
      (outcome) => outcome === 'copied' && toast.success('Copied. Paste it into any chat.'),
      (error) => toast.error(errorText(error)),
    );

  return {
    shareStanding: (round: number) => report(shareText(standingText(view, round))),
    shareInvitation: () =>
      report(
        shareLink(
          `circles/${id}`,
          `You are invited to ${name} on Zagaye: ${rateWords(view.circle)}. Read the terms and accept:`,
        ),
      ),
    shareStatement: () =>
      report(
        exportCircle({ id })
          .unwrap()
          .then((text) =>
            shareTextFile({
              name: `circle-statement-${view.today}.csv`,
              text,
              mimeType: 'text/csv',
            }),
          ),
      ),
  };
}
