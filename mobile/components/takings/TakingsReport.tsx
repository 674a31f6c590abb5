import { formatNaira, type SalesFigures, type SalesSummary } from '@zagaye/contract';
import { Photo } from '@/components/media';
import {
  Card,
  DetailRow,
  Divider,
  EmptyState,
  ListRow,
  SectionLabel,
  Stack,
  Text,
} from '@/components/ui';
import { useTheme } from '@/theme';
import { formatRelativeDay } from '@/utils/dates';
import { counted } from '@/utils/words';
import { BigAmount } from './BigAmount';
import { DayBars } from './DayBars';

const LIST_DAYS_UP_TO = 31;

const hadTrade = ({ count, refundedKobo }: SalesFigures) => count > 0 || refundedKobo > 0;

interface TakingsReportProps {
  summary: SalesSummary;
  now: Date;
  onPickDay: (day: string) => void;
}

export function TakingsReport({ summary, now, onPickDay }: TakingsReportProps) {
  const { sizes } = useTheme();
  const { days, bestSellers } = summary;
  if (!hadTrade(summary)) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No sales in this period"
        message="A sale shows here as soon as its buyer pays."
      />
    );
  }

  return (
    <>
      <Card>
        <Stack accessible>
          <Text variant="overline" tone="secondary">
            You received
          </Text>
          <BigAmount size="display" kobo={summary.netKobo} />
        </Stack>
        {days.length > 1 && <DayBars days={days} height={sizes.thumbnail.lg} />}
      </Card>

      <Card label="Figures">
        <DetailRow
          label={`Gross, from ${counted(summary.count, 'sale')}`}
          value={formatNaira(summary.grossKobo)}
        />
        <DetailRow label="Service fees" value={formatNaira(-summary.feeKobo)} />
        <DetailRow label="Refunds" value={formatNaira(-summary.refundedKobo)} />
        <Divider />
        <DetailRow strong label="Net" value={formatNaira(summary.netKobo)} />
        {summary.refundedKobo > 0 && (
          <Text variant="footnote" tone="secondary">
            Refunds are what left your wallet. Zagaye gave their fees back to the buyers.
          </Text>
        )}
      </Card>

      {bestSellers.length > 0 && (
        <Stack>
          <SectionLabel label="Best sellers" />
          {bestSellers.map(({ itemId, title, photoUrl, qty, grossKobo }) => (
            <ListRow
              key={itemId}
              title={title}
              subtitle={`${qty.toLocaleString('en')} sold`}
              leading={<Photo url={photoUrl} size="sm" />}
              trailing={<Text variant="headline">{formatNaira(grossKobo)}</Text>}
            />
          ))}
        </Stack>
      )}

      {days.length > 1 && days.length <= LIST_DAYS_UP_TO && (
        <Stack>
          <SectionLabel label="By day" />
          {days
            .filter(hadTrade)
            .reverse()
            .map((figures) => (
              <ListRow
                key={figures.day}
                chevron
                title={formatRelativeDay(figures.day, now)}
                subtitle={counted(figures.count, 'sale')}
                trailing={<Text variant="headline">{formatNaira(figures.netKobo)}</Text>}
                onPress={() => onPickDay(figures.day)}
              />
            ))}
        </Stack>
      )}
    </>
  );
}
