import { lagosDay, takingsFileName } from '@zagaye/contract';
import { useState } from 'react';
import { OfflineNotice } from '@/components/shell';
import { periodAround, PeriodPicker, TakingsReport } from '@/components/takings';
import { Banner, Button, Header, QueryState, Screen, useToast } from '@/components/ui';
import { useNow, useOnline, useRefresh } from '@/hooks';
import { shareTextFile } from '@/services/device';
import { useExportSalesMutation, useGetSalesSummaryQuery } from '@/store/orders/api';
import { errorText, toFailure } from '@/utils/errors';

export function TakingsScreen() {
  const toast = useToast();
  const online = useOnline();
  const now = useNow();
  const [period, setPeriod] = useState(() => periodAround('week', lagosDay(now)));
  const days = { from: period.from, to: period.to };
  const query = useGetSalesSummaryQuery(days);
  const [fetchCsv, { isLoading: exporting }] = useExportSalesMutation();

  async function exportCsv() {
    try {
      const text = await fetchCsv(days).unwrap();
      await shareTextFile({ name: takingsFileName(days), text, mimeType: 'text/csv' });
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  return (
    <Screen
      scroll
      {...useRefresh(query)}
      header={
        <>
          <Header
            title="Takings"
            actions={
              <Button
                small
                variant="ghost"
                icon="download-outline"
                label="Export"
                busy={exporting}
                disabled={!online}
                onPress={exportCsv}
              />
            }
          />
          <OfflineNotice query={query} />
        </>
      }
    >
      <PeriodPicker period={period} now={now} onChange={setPeriod} />
      {query.error && toFailure(query.error).code === 'invalid_input' ? (
        <Banner tone="late" message={errorText(query.error)} />
      ) : (
        // Another period's figures must never stand under this one's name.
        <QueryState query={{ ...query, data: query.currentData }}>
          {(summary) => (
            <TakingsReport
              summary={summary}
              now={now}
              onPickDay={(day) => setPeriod(periodAround('day', day))}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
