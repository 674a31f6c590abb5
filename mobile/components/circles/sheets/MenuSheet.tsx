import { takesContributions } from '@zagaye/contract';
import { ActionSheet } from '@/components/shared';
import { useAppNavigation } from '@/hooks';
import { useCancelCircle, useLeaveCircle, useShareCircle } from '@/hooks/circles';
import type { CircleSheetProps } from './subject';

export function MenuSheet({
  view,
  visible,
  onOpen,
  onClose,
}: CircleSheetProps & { visible: boolean }) {
  const { circle, me } = view;
  const navigation = useAppNavigation();
  const { shareStanding, shareStatement, shareInvitation } = useShareCircle(view);
  const cancel = useCancelCircle(circle);
  const { leave } = useLeaveCircle(circle, me.accepted);

  const organising = circle.organiserId === me.userId;
  const forming = circle.state === 'forming';
  const started = takesContributions(circle);
  const cancellable =
    circle.state !== 'cancelled' && circle.rounds.every((round) => !round.release);

  return (
    <ActionSheet
      visible={visible}
      title={circle.name}
      onClose={onClose}
      actions={[
        forming &&
          organising && {
            label: 'Edit circle',
            icon: 'create-outline',
            onPress: () => navigation.navigate('CircleEditor', { circle }),
          },
        forming &&
          me.accepted && {
            label: 'Share invitation link',
            hint: 'It opens for those invited',
            icon: 'link-outline',
            onPress: shareInvitation,
          },
        started && {
          label: 'Who owes whom',
          icon: 'swap-horizontal-outline',
          onPress: () => onOpen({ sheet: 'debts' }),
        },
        started && {
          label: `Share round ${circle.currentRound} as text`,
          icon: 'share-outline',
          onPress: () => shareStanding(circle.currentRound),
        },
        !forming && {
          label: 'Share statement',
          hint: 'Every payment, as a CSV spreadsheet',
          icon: 'document-text-outline',
          onPress: shareStatement,
        },
        !forming && {
          label: 'Terms',
          icon: 'reader-outline',
          onPress: () => onOpen({ sheet: 'terms' }),
        },
        forming &&
          !organising &&
          me.accepted && {
            label: 'Leave circle',
            icon: 'exit-outline',
            destructive: true,
            onPress: () =>
              leave().then((left) => left && navigation.popTo('Tabs', { screen: 'Circles' })),
          },
        organising &&
          cancellable && {
            label: 'Cancel circle',
            icon: 'close-circle-outline',
            destructive: true,
            onPress: cancel,
          },
      ]}
    />
  );
}
