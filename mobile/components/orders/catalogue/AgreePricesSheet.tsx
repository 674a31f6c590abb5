import {
  agreedPrice,
  formatNaira,
  linesTotalKobo,
  parseNaira,
  serviceFeeKobo,
  typedNaira,
  type NewOrder,
} from '@zagaye/contract';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card, DetailRow, FormAmountField } from '@/components/ui';
import { useServerForm } from '@/hooks/profile/useServerForm';
import type { Basket } from '@/hooks/orders';
import { typedAmount } from '@/utils/market';
import { FormSheet } from '../sheets/FormSheet';

const PricesByItem = z.record(z.string(), typedNaira.pipe(agreedPrice));

interface AgreePricesSheetProps {
  lines: Basket['lines'];
  onSend: (lines: NewOrder['lines']) => Promise<void>;
  onClose: () => void;
}

export function AgreePricesSheet({ lines, onSend, ...sheet }: AgreePricesSheetProps) {
  const form = useServerForm(
    PricesByItem,
    Object.fromEntries(lines.map((line) => [line.id, typedAmount(line.priceKobo)])),
    (prices) => onSend(lines.map(({ id, qty }) => ({ itemId: id, qty, agreedKobo: prices[id] }))),
  );
  const typed = useWatch({ control: form.control });
  const totalKobo = linesTotalKobo(
    lines.map(({ id, qty }) => ({ qty, priceKobo: parseNaira(typed[id] ?? '').kobo ?? 0 })),
  );
  const feeKobo = serviceFeeKobo(totalKobo);

  return (
    <FormSheet
      {...sheet}
      title="Agreed prices"
      subtitle="For this order only. Your listed prices stay the same."
      submitLabel="Send order"
      form={form}
    >
      {lines.map(({ id, title, qty, priceKobo }) => (
        <FormAmountField
          key={id}
          control={form.control}
          name={id}
          label={qty === 1 ? title : `${qty} × ${title}, each`}
          hint={`Listed at ${formatNaira(priceKobo)}`}
          selectTextOnFocus
        />
      ))}
      <Card>
        <DetailRow strong label="The buyer pays" value={formatNaira(totalKobo)} />
        <DetailRow label="Service fee" value={formatNaira(-feeKobo)} />
        <DetailRow label="You will get" value={formatNaira(totalKobo - feeKobo)} />
      </Card>
    </FormSheet>
  );
}
