import { formatNaira } from '@zagaye/contract';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui';

const NARROWEST_PHONE = 320;

/** How many characters fit on the narrowest phone, and the size for an amount that has more. */
const SIZES = {
  display: { fits: 12, smaller: 'largeTitle' },
  largeTitle: { fits: 9, smaller: 'title' },
} as const;

interface BigAmountProps {
  /** A dash stands in until it is known. */
  kobo: number | undefined;
  size: keyof typeof SIZES;
}

/** A headline figure, which is never cut short. */
export function BigAmount({ kobo, size }: BigAmountProps) {
  const amount = kobo === undefined ? '₦–' : formatNaira(kobo);
  const { fits, smaller } = SIZES[size];
  const room = (fits * useWindowDimensions().width) / NARROWEST_PHONE;
  return <Text variant={amount.length <= Math.round(room) ? size : smaller}>{amount}</Text>;
}
