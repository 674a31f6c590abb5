import { PIN_RULES, type QuoteRequest, type Quote } from '@zagaye/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { Banner, PinPad, QueryState, Stack, TextLink } from '@/components/ui';
import { useAppNavigation, useOnline } from '@/hooks';
import { usePinLock } from '@/hooks/profile/usePinLock';
import { useQuotePaymentQuery } from '@/store/wallet';
import { isOutcomeUnknown, type Failure } from '@/utils/errors';
import { QuoteSummary } from './QuoteSummary';
import { RefusalNotice } from './RefusalNotice';

interface ConfirmWithPinProps {
  request: QuoteRequest;
  /** Why the last PIN paid nothing. */
  refusal?: Failure;
  busy: boolean;
  /** Pays the quote that is on screen, and resolves with the refusal if there is one. */
  onPay: (quote: Quote, pin: string) => Promise<Failure | undefined>;
  /** The payer has come back from a way out, such as Add money. */
  onReturn: () => void;
}

/** The server's price, and under it the PIN pad or whatever stands in the way. */
export function ConfirmWithPin({ request, refusal, busy, onPay, onReturn }: ConfirmWithPinProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const lockedUntil = usePinLock(refusal);
  const query = useQuotePaymentQuery(request, { refetchOnMountOrArgChange: true });

  const [firstTotal, setFirstTotal] = useState<number>();
  if (firstTotal === undefined && query.data) setFirstTotal(query.data.totalKobo);

  const priceAgain = useEffectEvent(() => {
    if (query.isFetching || busy) return;
    onReturn();
    void query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => priceAgain()), [navigation]);

  const offline = (
    <Banner
      tone="due"
      icon="cloud-offline-outline"
      message="Payments are off until you are back online."
    />
  );
  if (query.error && !isOutcomeUnknown(query.error) && !busy)
    return <RefusalNotice error={query.error} />;
  if (!query.data && !online) return offline;

  const lock = lockedUntil && {
    code: 'pin_locked',
    message: `Too many wrong PINs. Payments are locked for ${PIN_RULES.lockMinutes} minutes.`,
    until: lockedUntil,
  };
  const wrongPin = refusal?.code === 'wrong_pin';
  const shownElsewhere = wrongPin || refusal?.code === 'pin_locked';

  return (
    <QueryState query={query}>
      {(quote) => {
        const obstacle = lock || quote.obstacle;
        const changed = quote.totalKobo !== firstTotal && {
          code: 'amount_changed',
          message: 'The total has changed. Check it before you pay.',
        };
        const notice = obstacle || (!shownElsewhere && refusal) || changed;
        return (
          <>
            <QuoteSummary quote={quote} purpose={request.purpose} />
            {notice && !busy ? <RefusalNotice error={notice} /> : null}
            {online ? null : offline}
            <Stack fill align="center" justify="flex-end">
              {wrongPin || lock ? (
                <TextLink label="Forgot PIN?" onPress={() => navigation.navigate('ForgotPin')} />
              ) : null}
            </Stack>
            {obstacle && !busy ? null : (
              <PinPad
                // Digits typed for one total must not finish paying another.
                key={quote.totalKobo}
                title={busy ? 'Sending your payment…' : undefined}
                busy={busy}
                disabled={!online}
                error={wrongPin ? refusal.message : undefined}
                onComplete={async (pin) => {
                  const refused = await onPay(quote, pin);
                  if (refused && refused.code !== 'wrong_pin' && navigation.isFocused())
                    void query.refetch();
                }}
              />
            )}
          </>
        );
      }}
    </QueryState>
  );
}
