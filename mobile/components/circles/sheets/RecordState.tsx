import { Banner, Spinner } from '@/components/ui';
import { errorText } from '@/utils/errors';

interface RecordStateProps {
  /** The query for a round's times and references. */
  query: { currentData?: unknown; error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Stands in for a sheet's times and references until they come. The rest is drawn from the grid. */
export function RecordState({ query }: RecordStateProps) {
  if (query.currentData) return null;
  if (query.isFetching) return <Spinner label="Loading times and receipts" />;
  return (
    <Banner
      tone="neutral"
      title="Times and receipts didn't load"
      message={errorText(query.error)}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
