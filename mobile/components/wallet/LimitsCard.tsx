import { formatNaira, type Wallet } from '@zagaye/contract';
import { StyleSheet } from 'react-native';
import { Card, DetailRow, Row, Text, TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useStyles, type Theme } from '@/theme';

interface LimitsCardProps {
  wallet: Wallet;
}

export function LimitsCard({ wallet: { tier, limits } }: LimitsCardProps) {
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  const { perPaymentKobo, leftTodayKobo, dailyKobo, balanceCapKobo } = limits;
  return (
    <Card>
      <Row justify="space-between" style={tier < 2 && styles.withLink}>
        <Text variant="headline">Tier {tier}</Text>
        {tier < 2 && (
          <TextLink label="Verify more" onPress={() => navigation.navigate('Verification')} />
        )}
      </Row>
      <DetailRow label="Per payment" value={formatNaira(perPaymentKobo)} />
      <DetailRow
        label="Left today"
        value={`${formatNaira(leftTodayKobo)} of ${formatNaira(dailyKobo)}`}
      />
      <DetailRow
        label="Balance limit"
        value={balanceCapKobo === null ? 'None' : formatNaira(balanceCapKobo)}
      />
    </Card>
  );
}

// The link's touch area reaches into the card's padding.
const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ withLink: { marginVertical: -spacing.md } });
