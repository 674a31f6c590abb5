import { Banner } from '@/components/ui';
import { useAppNavigation, useMe, useNow } from '@/hooks';
import { daysUntil, formatDateTime, formatTime } from '@/utils/dates';
import { toFailure } from '@/utils/errors';

interface RefusalNoticeProps {
  /** Why a payment was refused. */
  error: unknown;
  /** Called before a way out opens another screen, to close a sheet. */
  onLeave?: () => void;
}

/** A refused payment's reason, with its way out. */
export function RefusalNotice({ error, onLeave }: RefusalNoticeProps) {
  const navigation = useAppNavigation();
  const { tier } = useMe();
  const now = useNow();
  const { code, message, until, shortfallKobo } = toFailure(error);

  const wayOut = (label: string, go: () => void) => ({
    label,
    onPress() {
      onLeave?.();
      go();
    },
  });
  const verify = () => navigation.navigate('Verification');

  let action;
  if (code === 'insufficient_funds')
    action = wayOut('Add money', () => navigation.navigate('AddMoney', { shortfallKobo }));
  else if (code === 'limit_exceeded' && tier < 2) action = wayOut('Verify more', verify);
  else if (code === 'verification_required' && tier === 0) action = wayOut('Verify now', verify);

  if (code === 'out_of_stock') {
    return (
      <Banner
        tone="late"
        title={message}
        message="Nothing was paid. Ask the seller when there will be more, or cancel the order."
        action={wayOut('Back to the order', navigation.goBack)}
      />
    );
  }

  const when = until && (daysUntil(until, now) === 0 ? formatTime : formatDateTime)(until);
  return (
    <Banner
      tone="late"
      message={when ? `${message} You can pay again from ${when}.` : message}
      action={action}
    />
  );
}
