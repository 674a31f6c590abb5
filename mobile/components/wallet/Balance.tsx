import { formatNaira } from '@zagaye/contract';
import { Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { balanceToggled, selectBalanceHidden } from '@/store/wallet';

interface BalanceProps {
  /** What can be spent. */
  balanceKobo: number;
}

/** A tap hides it from whoever is looking over a shoulder, and it stays hidden. */
export function Balance({ balanceKobo }: BalanceProps) {
  const dispatch = useAppDispatch();
  const hidden = useAppSelector(selectBalanceHidden);
  const amount = formatNaira(balanceKobo);
  return (
    <Touchable
      label={hidden ? 'Show balance' : `Balance ${amount}. Hide balance`}
      onPress={() => dispatch(balanceToggled())}
    >
      <Stack align="center">
        <Row gap="xs">
          <Text variant="footnote" tone="secondary">
            Balance
          </Text>
          <Icon name={hidden ? 'eye-off-outline' : 'eye-outline'} size="sm" tone="secondary" />
        </Row>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {hidden ? '₦ • • • •' : amount}
        </Text>
      </Stack>
    </Touchable>
  );
}
