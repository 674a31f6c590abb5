import { formatNaira, type OrderLine } from '@zagaye/contract';
import { Photo } from '@/components/media';
import { Row, Stack, Text } from '@/components/ui';
import { countItems } from '../wording';

interface OrderLinesProps {
  lines: OrderLine[];
  /** Lines past this many are only counted. */
  limit?: number;
}

export function OrderLines({ lines, limit = lines.length }: OrderLinesProps) {
  return (
    <Stack gap="sm">
      {lines.slice(0, limit).map((line, index) => (
        <Row key={index} gap="md">
          <Photo url={line.photoUrl} size="sm" />
          <Stack fill>
            <Text variant="subhead" numberOfLines={2}>
              {line.title}
            </Text>
            <Text variant="footnote" tone="secondary">
              {line.qty} × {formatNaira(line.priceKobo)}
            </Text>
          </Stack>
        </Row>
      ))}
      {lines.length > limit && (
        <Text variant="footnote" tone="secondary">
          and {countItems(lines.slice(limit))} more
        </Text>
      )}
    </Stack>
  );
}
