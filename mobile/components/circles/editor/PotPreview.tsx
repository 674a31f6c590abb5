import { formatNaira, potKoboOf, type Circle } from '@zagaye/contract';
import { Text } from '@/components/ui';
import { unbroken } from '@/utils/circles/words';
import { counted } from '@/utils/words';

/** The pot that the editor's current values produce. */
export function PotPreview(terms: Pick<Circle, 'amountKobo' | 'memberCount'>) {
  return (
    <Text variant="footnote" tone="secondary" align="center">
      <Text weight="semibold" tone="text">
        {`Each turn collects ${formatNaira(potKoboOf(terms))}`}
      </Text>
      {` · ${unbroken(counted(terms.memberCount, 'round'))}`}
    </Text>
  );
}
