import type { Item } from '@zagaye/contract';
import { Text } from '@/components/ui';
import type { Tone } from '@/theme';
import { stockLabel } from '@/utils/market';

const LOW_STOCK_THRESHOLD = 5;

function describeAvailability({ stock, hidden }: Item): { text: string; tone: Tone } {
  if (hidden) return { text: `Hidden · ${stockLabel(stock)}`, tone: 'secondary' };
  if (stock === 0) return { text: stockLabel(stock), tone: 'late' };
  if (stock <= LOW_STOCK_THRESHOLD) return { text: `Only ${stock} left`, tone: 'due' };
  return { text: stockLabel(stock), tone: 'secondary' };
}

export function StockLabel({ item }: { item: Item }) {
  const { text, tone } = describeAvailability(item);
  return (
    <Text variant="footnote" tone={tone}>
      {text}
    </Text>
  );
}
