import { formatNaira, type OrderLine } from '@zagaye/contract';
import { Photo } from '@/components/media';
import { Row, Stack, Text } from '@/components/ui';
import { countItems } from '../wording';

interface OrderLinesProps {
  lines: OrderLine[];
  /** Makes a preview: titles are truncated, and lines past this many are only counted. */
  limit?: number;
}

export function OrderLines({ lines, limit }: OrderLinesProps) {
  return (
    <Stack gap="sm">
      {lines.slice(0, limit).map((line, index) => (
        <Row key={index} gap="md">
          <Photo url={line.photoUrl} size="sm" />
          <Stack fill>
            <Text variant="subhead" numberOfLines={limit ? 2 : undefined}>
              {line.title}
            </Text>
            <Text variant="footnote" tone="secondary">
              {line.qty} × {formatNaira(line.priceKobo)}
            </Text>
          </Stack>
        </Row>
      ))}
      {limit !== undefined && lines.length > limit && (
        <Text variant="footnote" tone="secondary">
          + {countItems(lines.slice(limit))}
        </Text>
      )}
    </Stack>
  );
}
