import { PIN_RULES, type QuoteRequest, type Quote } from '@zagaye/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Banner, PinPad, QueryState, Screen, Stack, TextLink } from '@/components/ui';
import { useAppNavigation, useOnline } from '@/hooks';
import { usePinLock } from '@/hooks/profile/usePinLock';
import { useQuotePaymentQuery } from '@/store/wallet';
import { isOutcomeUnknown, type Failure } from '@/utils/errors';
import { QuoteSummary } from './QuoteSummary';
import { RefusalNotice } from './RefusalNotice';

const PIN_LOCKED = {
  code: 'pin_locked',
  message: `Too many wrong PINs. Payments are locked for ${PIN_RULES.lockMinutes} minutes.`,
};
const TOTAL_CHANGED = {
  code: 'amount_changed',
  message: 'The total has changed. Check it before you pay.',
};

interface ConfirmWithPinProps {
  header: ReactNode;
  request: QuoteRequest;
  /** Why the last PIN paid nothing. */
  refusal?: Failure;
  busy: boolean;
  /** Pays the quote that is on screen, and resolves with the refusal if there is one. */
  onPay: (quote: Quote, pin: string) => Promise<Failure | undefined>;
  /** The payer has come back from a way out, such as Add money. */
  onReturn: () => void;
}

/** The quote, with the PIN pad fixed below it so that every key is visible on a small screen. */
export function ConfirmWithPin({
  header,
  request,
  refusal,
  busy,
  onPay,
  onReturn,
}: ConfirmWithPinProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const lockedUntil = usePinLock(refusal);
  const query = useQuotePaymentQuery(request, { refetchOnMountOrArgChange: true });
  const quote = query.data;

  const [initialTotalKobo, setInitialTotalKobo] = useState<number>();
  if (initialTotalKobo === undefined && quote) setInitialTotalKobo(quote.totalKobo);

  const refreshQuote = useEffectEvent(() => {
    if (query.isFetching || busy) return;
    onReturn();
    void query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => refreshQuote()), [navigation]);

  async function submitPin(confirmedQuote: Quote, pin: string) {
    const failure = await onPay(confirmedQuote, pin);
    if (failure && failure.code !== 'wrong_pin' && navigation.isFocused()) void query.refetch();
  }

  if (query.error && !isOutcomeUnknown(query.error) && !busy) {
    return (
      <Screen scroll header={header}>
        <RefusalNotice error={query.error} />
      </Screen>
    );
  }

  const isWrongPin = refusal?.code === 'wrong_pin';
  const isPinRefusal = isWrongPin || refusal?.code === 'pin_locked';
  const hasTotalChanged = quote !== undefined && quote.totalKobo !== initialTotalKobo;
  const blockingError = lockedUntil ? { ...PIN_LOCKED, until: lockedUntil } : quote?.obstacle;
  const notice = blockingError || (!isPinRefusal && refusal) || (hasTotalChanged && TOTAL_CHANGED);

  const footer = (
    <Stack align="center">
      {isWrongPin || lockedUntil ? (
        <TextLink label="Forgot PIN?" onPress={() => navigation.navigate('ForgotPin')} />
      ) : null}
      {quote && (busy || !blockingError) ? (
        <PinPad
          // Remounting clears any digits that were typed for the previous total.
          key={quote.totalKobo}
          title={busy ? 'Sending your payment…' : undefined}
          busy={busy}
          disabled={!online}
          error={isWrongPin ? refusal.message : undefined}
          onComplete={(pin) => submitPin(quote, pin)}
        />
      ) : null}
    </Stack>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {notice && !busy ? <RefusalNotice error={notice} /> : null}
      {online ? null : (
        <Banner
          tone="due"
          icon="cloud-offline-outline"
          message="Payments are off until you are back online."
        />
      )}
      {online || quote ? (
        <QueryState query={query}>
          {(loadedQuote) => <QuoteSummary quote={loadedQuote} purpose={request.purpose} />}
        </QueryState>
      ) : null}
    </Screen>
  );
}
