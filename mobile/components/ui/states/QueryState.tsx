import { useEffect, useState, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

const PATIENCE_MS = 15_000;

interface QueryStateProps<Data> {
  /** The result of a query hook. */
  query: {
    data?: Data;
    currentData?: unknown;
    error?: unknown;
    isLoading: boolean;
    isFetching?: boolean;
    refetch: () => unknown;
  };
  /** Draws the data once there is some. */
  children: (data: Data) => ReactNode;
}

/** Data, however old, wins over a spinner or an error: on a bad network it is all there is. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const { data, error, isLoading, isFetching } = query;
  const retry = () => void query.refetch();
  // After a filter changes, `data` is still the last filter's, and must not pass for this one's.
  const nothingCached =
    data === undefined || ('currentData' in query && query.currentData === undefined);
  if (error && !isLoading && !isFetching && nothingCached) {
    return <ErrorState message={messageOf(error)} onRetry={retry} />;
  }
  return data === undefined ? <Waiting onRetry={retry} /> : <>{children(data)}</>;
}

function messageOf(error: NonNullable<unknown>): string | undefined {
  const message = typeof error === 'object' && 'message' in error && error.message;
  return typeof message === 'string' ? message : undefined;
}

function Waiting({ onRetry }: { onRetry: () => void }) {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (overdue) return;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [overdue]);

  if (!overdue) return <LoadingState />;
  return (
    <ErrorState
      title="This is taking too long"
      onRetry={() => {
        setOverdue(false);
        onRetry();
      }}
    />
  );
}
