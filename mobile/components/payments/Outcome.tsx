import { formatNaira, type Payment } from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { IconDisc, Stack, Text } from '@/components/ui';
import { useStyles, type Theme } from '@/theme';
import { PAYMENT_STATES } from '@/utils/payments';

interface OutcomeProps {
  /** Picks the mark and its colour. */
  state: Payment['state'];
  /** What happened, in two or three words. */
  headline: string;
  amountKobo: number;
  /** Where the money is now. */
  explanation?: string;
}

/** The head of a receipt. */
export function Outcome({ state, headline, amountKobo, explanation }: OutcomeProps) {
  const styles = useStyles(createStyles);
  const { icon, tone } = PAYMENT_STATES[state];
  return (
    <Stack gap="md" align="center" style={styles.outcome}>
      <IconDisc icon={icon} tone={tone} size="xl" />
      <Stack gap="xxs">
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {headline}
        </Text>
        <Text variant="display" align="center">
          {formatNaira(amountKobo)}
        </Text>
        {explanation ? (
          <Text variant="subhead" tone="secondary" align="center">
            {explanation}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ outcome: { paddingTop: spacing.xl, paddingBottom: spacing.sm } });
