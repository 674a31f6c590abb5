import { formatNaira, potKoboOf, type Circle } from '@zagaye/contract';
import { Banner } from '@/components/ui';
import { scheduleWords } from '@/utils/circles/words';
import { CapWarning } from '../forming/CapWarning';

interface PotPreviewProps {
  /** The terms as they now stand in the form. */
  terms: Pick<Circle, 'amountKobo' | 'frequency' | 'memberCount' | 'startDate'>;
  today: string;
}

export function PotPreview({ terms, today }: PotPreviewProps) {
  const potKobo = potKoboOf(terms);
  return (
    <>
      <Banner
        tone="paid"
        icon="cash-outline"
        title={`Each turn collects ${formatNaira(potKobo)}`}
        message={`Everyone pays ${formatNaira(terms.amountKobo)} ${scheduleWords(terms, today)}.`}
      />
      <CapWarning potKobo={potKobo} />
    </>
  );
}
