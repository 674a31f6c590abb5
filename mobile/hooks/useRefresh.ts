import { useState } from 'react';

/** Pull-to-refresh props whose spinner shows for a pull only, never for a background re-fetch. */
export function useRefresh(...queries: { refetch: () => unknown }[]) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void Promise.allSettled(queries.map(async (query) => query.refetch())).then(() =>
      setRefreshing(false),
    );
  };
  return { refreshing, onRefresh };
}
